import { haveSameEndpoints, joinEnds } from '../../services/model/edits/endpointEdits';
import {
  replaceLoad,
  replaceSource,
  replaceWire,
  updateEnvironment,
  updateGeometry,
} from '../../services/model/edits/itemEdits';
import { joinEndToWire } from '../../services/model/edits/splitWire';
import { AUTOMATIC_SEGMENTATION } from '../../services/model/defaults';
import { getItemName, type GeometryItem } from '../../services/model/geometryItem';
import type { LocatedIssue } from '../../services/model/issueLookup';
import type { Model } from '../../services/model/types';
import type { ModelEdit } from '../../services/stores/EditorModelStore';
import type { EditorStore } from '../../services/stores/EditorStore';

/** A one-tap remedy for a validation result. */
export interface IssueFix {
  title: string;
  applyFix: (editor: EditorStore) => void;
}

function createEditFix(title: string, description: string, editModel: ModelEdit): IssueFix {
  return { title, applyFix: editor => editor.applyCommand(description, editModel) };
}

function createDeleteFix(item: GeometryItem): IssueFix {
  return {
    title: `Delete ${getItemName(item).toLowerCase()}`,
    applyFix: editor => editor.deleteItem(item),
  };
}

function createCenterFix(item: GeometryItem): IssueFix {
  const { type, index } = item;
  return createEditFix('Move to the centre', `${getItemName(item)} was moved`, model =>
    type === 'source'
      ? replaceSource(model, index, { ...model.geometry.sources[index], positionPct: 50 })
      : replaceLoad(model, index, { ...model.geometry.loads[index], positionPct: 50 }),
  );
}

function findSegmentLimitFix({ geometry, environment }: Model): IssueFix | null {
  if (geometry.wires.some(({ segments }) => segments > 0)) {
    return createEditFix('Use auto', 'Every wire now has automatic segments', model =>
      updateGeometry(model, {
        wires: geometry.wires.map(wire => ({ ...wire, segments: AUTOMATIC_SEGMENTATION })),
      }),
    );
  }
  if (environment.solverMethod === 'galerkin') return null;
  return createEditFix('Use “Most accurate”', 'The calculation method was changed', model =>
    updateEnvironment(model, { solverMethod: 'galerkin' }),
  );
}

function findSegmentLengthFix({ geometry }: Model, wireIndex: number): IssueFix | null {
  const wire = geometry.wires[wireIndex];
  if (wire.segments <= 0) return null;
  return createEditFix('Use automatic', `Wire ${wireIndex + 1} now has automatic segments`, model =>
    replaceWire(model, wireIndex, { ...wire, segments: AUTOMATIC_SEGMENTATION }),
  );
}

/** Offers to delete the later of two identical wires. */
function findOverlapFix(
  { geometry: { wires } }: Model,
  firstIndex: number,
  secondIndex: number,
): IssueFix | null {
  if (!haveSameEndpoints(wires[firstIndex], wires[secondIndex])) return null;
  return createDeleteFix({ type: 'wire', index: Math.max(firstIndex, secondIndex) });
}

/** null when the remedy needs a value that only the user knows. */
export function findIssueFix({ issue, item }: LocatedIssue, currentModel: Model): IssueFix | null {
  switch (issue.code) {
    case 'noExcitation':
      return createEditFix('Use 1 V', 'Source 1 was set to 1 V', model =>
        replaceSource(model, 0, { ...model.geometry.sources[0], voltage: 1 }),
      );
    case 'tooManySegments':
      return findSegmentLimitFix(currentModel);
    case 'zeroLengthWire':
    case 'missingWire':
      return item && createDeleteFix(item);
    case 'wireBelowGround':
    case 'wireOnGround':
      return { title: 'Set the height', applyFix: editor => editor.showTab('environment') };
    case 'onFreeEnd':
      return item && createCenterFix(item);
    case 'shortSegment':
    case 'longSegment':
      return findSegmentLengthFix(currentModel, issue.wireIndex);
    case 'overlappingWires':
      return findOverlapFix(currentModel, issue.wireIndex, issue.otherWireIndex);
    case 'nearlyJoinedEnds':
      return createEditFix('Join these ends', 'The ends were joined', model =>
        joinEnds(model, issue, issue.otherEnd),
      );
    case 'endOnWireInterior':
      return createEditFix(
        'Split and join',
        `Wire ${issue.otherWireIndex + 1} was split and joined`,
        model =>
          joinEndToWire(model, issue, {
            wireIndex: issue.otherWireIndex,
            positionPct: issue.otherPositionPct,
          }),
      );
    default:
      return null;
  }
}
