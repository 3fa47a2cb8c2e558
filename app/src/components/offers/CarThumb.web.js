import { CAR_CLASSES } from '@citycab/core/carClasses.js';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { CarArt } from '../ride/CarArt';
import { CANVAS } from '../ride/carShapes';

// Held, so that the browser parses each picture now and not in the middle of a sort.
const loaded = [];

function pictureStyle(carClass) {
  const scratch = document.createElement('div');
  const root = createRoot(scratch);
  flushSync(() => root.render(<CarArt carClass={carClass} width={CANVAS.width} />));
  const markup = new XMLSerializer().serializeToString(scratch.querySelector('svg'));
  root.unmount();
  const src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  loaded.push(Object.assign(new Image(), { src }));
  return {
    aspectRatio: CANVAS.width / CANVAS.height,
    backgroundImage: `url("${src}")`,
    backgroundSize: '100% 100%',
  };
}

const pictures = StyleSheet.create(
  Object.fromEntries(CAR_CLASSES.map((carClass) => [carClass, pictureStyle(carClass)])),
);

/** CarArt drawn once and used as an image. In a list, its forty elements a card are most of the browser's work. */
export const CarThumb = ({ carClass, width, faded }) => (
  <View style={[pictures[carClass], { width }, faded && styles.faded]} />
);

const styles = StyleSheet.create({ faded: { opacity: 0.35 } });
