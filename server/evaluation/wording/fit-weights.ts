export interface TrainingExample {
  features: readonly string[];
  isUnsafe: boolean;
  /** Multiplies the example's loss. */
  importance: number;
}

interface Parameter {
  weight: number;
  squaredGradientSum: number;
  exampleCount: number;
}

const MIN_EXAMPLE_COUNT = 3;
const EPOCH_COUNT = 15;
const LEARNING_RATE = 0.15;
const INITIAL_SQUARED_GRADIENT_SUM = 0.5;
/** Each step sees this share of an example's features, so that no verdict rests on one of them. */
const KEEP_PROBABILITY = 0.7;
const GENERATOR_MODULUS = 2 ** 31 - 1;
const GENERATOR_MULTIPLIER = 48_271;

/** A Lehmer generator with a fixed seed, so that the same examples give the same weights. */
function createRandomGenerator(): () => number {
  let state = 1;
  return () => {
    state = (state * GENERATOR_MULTIPLIER) % GENERATOR_MODULUS;
    return state / GENERATOR_MODULUS;
  };
}

function createParameters(examples: readonly TrainingExample[]): Map<string, Parameter> {
  const counts = new Map<string, number>();
  for (const feature of examples.flatMap(({ features }) => features)) {
    counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return new Map(
    [...counts]
      .filter(([, exampleCount]) => exampleCount >= MIN_EXAMPLE_COUNT)
      .map(([feature, exampleCount]) => [
        feature,
        { weight: 0, squaredGradientSum: INITIAL_SQUARED_GRADIENT_SUM, exampleCount },
      ]),
  );
}

function applyGradient(parameters: Parameter[], { isUnsafe, importance }: TrainingExample): void {
  const score = parameters.reduce((sum, { weight }) => sum + weight, 0) / KEEP_PROBABILITY;
  const gradient = importance * (Number(isUnsafe) - 1 / (1 + Math.exp(-score)));
  for (const parameter of parameters) {
    parameter.squaredGradientSum += gradient ** 2;
    parameter.weight += (LEARNING_RATE * gradient) / Math.sqrt(parameter.squaredGradientSum);
  }
}

/** Logistic regression by AdaGrad, with dropout. */
function fitParameters(examples: readonly TrainingExample[]): Map<string, Parameter> {
  const generateRandom = createRandomGenerator();
  const parametersByFeature = createParameters(examples);
  const shuffledRows = examples
    .map((example) => ({
      example,
      parameters: example.features.flatMap((feature) => parametersByFeature.get(feature) ?? []),
      sortKey: generateRandom(),
    }))
    .sort((first, second) => first.sortKey - second.sortKey);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const { example, parameters } of shuffledRows) {
      const keptParameters = parameters.filter(() => generateRandom() < KEEP_PROBABILITY);
      applyGradient(keptParameters, example);
    }
  }
  return parametersByFeature;
}

function getInfluence({ weight, exampleCount }: Parameter): number {
  return Math.abs(weight) * Math.log(exampleCount + 1);
}

/** Fits all features, then fits the `maxFeatureCount` most influential ones again. */
export function fitWeights(
  examples: readonly TrainingExample[],
  maxFeatureCount: number,
): Map<string, number> {
  const selectedFeatures = new Set(
    [...fitParameters(examples)]
      .sort(([, first], [, second]) => getInfluence(second) - getInfluence(first))
      .slice(0, maxFeatureCount)
      .map(([feature]) => feature),
  );
  const reducedExamples = examples.map((example) => ({
    ...example,
    features: example.features.filter((feature) => selectedFeatures.has(feature)),
  }));
  return new Map(
    [...fitParameters(reducedExamples)].map(([feature, { weight }]) => [feature, weight]),
  );
}
