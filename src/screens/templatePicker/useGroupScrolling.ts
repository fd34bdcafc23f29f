import { useRef, useState, type ComponentRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import type { TemplateGroupId } from '../../services/templates/template';
import { TEMPLATE_GROUPS } from './TemplateGroup';

/** A group becomes the current one when its heading is this near the top of the list. */
const ACTIVATION_DISTANCE = 120;
const OFFSET_TOLERANCE = 2;

interface GroupScrolling {
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  currentGroupId: TemplateGroupId;
  setGroupOffset: (groupId: TemplateGroupId, offset: number) => void;
  scrollToGroup: (groupId: TemplateGroupId) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Keeps the group chips and the scroll position in step. */
export function useGroupScrolling(): GroupScrolling {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const groupOffsets = useRef(new Map<TemplateGroupId, number>());
  const [currentGroupId, setCurrentGroupId] = useState(TEMPLATE_GROUPS[0].value);
  const getOffset = (groupId: TemplateGroupId): number => groupOffsets.current.get(groupId) ?? 0;

  function scrollToGroup(groupId: TemplateGroupId): void {
    setCurrentGroupId(groupId);
    scrollViewRef.current?.scrollTo({ y: getOffset(groupId), animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    // The last groups cannot scroll to the top, so they share the end of the list.
    const currentGroupOffset = Math.min(getOffset(currentGroupId), maxOffset);
    if (Math.abs(offset - currentGroupOffset) < OFFSET_TOLERANCE) return;
    const isAtEnd = offset > maxOffset - OFFSET_TOLERANCE;
    const reachedGroups = TEMPLATE_GROUPS.filter(
      group => isAtEnd || getOffset(group.value) <= offset + ACTIVATION_DISTANCE,
    );
    setCurrentGroupId((reachedGroups.at(-1) ?? TEMPLATE_GROUPS[0]).value);
  }

  return {
    scrollViewRef,
    currentGroupId,
    setGroupOffset: (groupId, offset) => groupOffsets.current.set(groupId, offset),
    scrollToGroup,
    handleScroll,
  };
}
