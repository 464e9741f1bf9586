// Bundled into a blank page by phone-lab.ts.
export { createBrowserEngine } from '../../dev/browser/engine';
export { createOutput } from '../../dev/browser/sound/output';
export { steadyTone } from '../../dev/browser/sound/tones';
export { createPlainPhone } from '../../dev/world/outside/plain-phone';
