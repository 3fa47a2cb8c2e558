import { addCss } from '../../lib/addCss.web';

// On the web each View and Text is positioned, which gives the browser a layer to paint for each.
addCss('[data-flat], [data-flat] * { position: static !important; z-index: auto !important }');

export const FLAT = { dataSet: { flat: '' } };
