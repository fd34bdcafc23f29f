import { observer } from 'mobx-react-lite';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { useStores } from '../../services/stores/storesContext';

/** For the `alerts` of an ActionBar. It renders nothing while every project is saved. */
export const SaveFailureAlert = observer(function SaveFailureAlert() {
  const { openProjectStore } = useStores();
  if (!openProjectStore.hasSaveFailed) return null;
  return (
    <InlineAlert
      tone="danger"
      title="Could not save"
      message="Free some storage space before you close Wirelobe."
      action={{ title: 'Try again', onPress: () => openProjectStore.flushSave() }}
    />
  );
});
