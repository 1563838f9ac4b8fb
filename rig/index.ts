export { DEVELOPMENT_EXPORT, type OS, RELEASE_EXPORT } from './bundles';
export type { Device } from './native/device';
export type { Cost } from './native/meter';
export { type Name, Phone } from './phone';
export { drawScenes } from './screen/draw';
export { layoutFaults } from './screen/layout-faults';
export { widgetScene } from './screen/widget';
export { linkTo, openOn, phoneAt } from './setup';
