import { render, screen } from '@testing-library/react-native';
import { Svg } from 'react-native-svg';

import { findCentralPoint } from '../../domain/layout/geometry';
import { computeFitCamera } from '../../domain/map/framing';
import { intersectsRect } from '../../domain/map/rect';
import { buildDatasetModel, buildTestScene, TEST_FRAME } from '../../test/mapBuilders';
import { ShapeCanvas } from './drawing/ShapeCanvas';

const PIXEL_DENSITY = 3;
const BYTES_PER_PIXEL = 4;

describe.each(['typical', 'large'] as const)('the %s dataset', (datasetName) => {
  const model = buildDatasetModel(datasetName);
  const center = findCentralPoint(model.nodes);
  const getCenteredCamera = (scale: number) => ({
    x: 215 - center.x * scale,
    y: 466 - center.y * scale,
    scale,
  });

  describe.each([
    ['fit', computeFitCamera(model.nodes, TEST_FRAME)],
    ['50%', getCenteredCamera(0.5)],
    ['100%', getCenteredCamera(1)],
  ])('at %s zoom', (_, camera) => {
    const { bounds, shapes, regions, labels } = buildTestScene(model, camera);

    it('mounts at most 400 SVG elements', () => {
      render(<ShapeCanvas bounds={bounds} shapes={shapes} regions={regions} />);

      const hostElements = screen.root.findAll((element) => typeof element.type === 'string');

      expect(hostElements.length).toBeLessThanOrEqual(400);
    });

    it('needs a bitmap of at most 32 MiB', () => {
      render(<ShapeCanvas bounds={bounds} shapes={shapes} regions={regions} />);

      const { width, height } = screen.UNSAFE_getByType(Svg).props;

      expect(width * height * PIXEL_DENSITY ** 2 * BYTES_PER_PIXEL).toBeLessThanOrEqual(
        32 * 2 ** 20,
      );
    });

    it('places at most 120 labels', () => {
      expect(labels.length).toBeLessThanOrEqual(120);
    });

    it('lets no two labels overlap', () => {
      const overlappingLabels = labels.filter((label) =>
        labels.some((other) => other !== label && intersectsRect(label.rect, other.rect)),
      );

      expect(overlappingLabels).toEqual([]);
    });
  });
});
