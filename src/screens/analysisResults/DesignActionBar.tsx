import Ruler from 'lucide-react-native/icons/ruler';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { ResultsActionBar } from './ResultsActionBar';
import { useResultsNavigation } from './useResultsNavigation';

/** The action bar of every tab but Sweep. */
export function DesignActionBar(): ReactElement {
  const navigation = useResultsNavigation();
  return (
    <ResultsActionBar>
      <Button
        title="Tune"
        icon={SlidersHorizontal}
        variant="secondary"
        flexGrow={1}
        onPress={() => navigation.navigate('Tune')}
      />
      <Button
        title="Build sheet"
        icon={Ruler}
        flexGrow={1}
        onPress={() => navigation.navigate('BuildSheet')}
      />
    </ResultsActionBar>
  );
}
