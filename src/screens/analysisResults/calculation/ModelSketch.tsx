import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GeometryThumbnail } from '../../../components/geometry/GeometryThumbnail';
import type { Size } from '../../../components/layout/useLayoutSize';
import { createSketch } from '../../../services/model/sketch';
import type { Model } from '../../../services/model/types';

export const ModelSketch = memo(function ModelSketch({
  model,
  width,
  height,
}: Size & { model: Model }): ReactElement {
  const sketch = useMemo(() => createSketch(model), [model]);
  return (
    <View style={{ width, height }}>
      <GeometryThumbnail sketch={sketch} />
    </View>
  );
});
