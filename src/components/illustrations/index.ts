export { BrandMark } from './BrandMark';
export { SceneIllustration } from './SceneIllustration';
export { SpotIllustration, type SpotIllustrationName } from './SpotIllustration';
export { WelcomeLandscape } from './WelcomeLandscape';
