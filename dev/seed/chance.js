import { allLocales, Faker, generateMersenne53Randomizer } from '@faker-js/faker';

const SEED = 1863;

/** Seeded draws. Make them in a fixed order, never inside concurrent work, or worlds will differ. */
export function createChance() {
  const randomizer = generateMersenne53Randomizer(SEED);
  const fakers = {};
  const fakerFor = (locale) =>
    (fakers[locale] ??= new Faker({ locale: allLocales[locale], randomizer }));
  const { datatype, helpers, number } = fakerFor('en');

  return {
    odds: (probability) => datatype.boolean(probability),
    whole: (min, max) => number.int({ min, max }),
    between: (min, max) => number.float({ min, max }),
    one: (values) => helpers.arrayElement(values),
    some: (values, min, max = min) => helpers.arrayElements(values, { min, max }),
    /** One of `values`, each of which has a `weight`. */
    weighted: (values) =>
      helpers.weightedArrayElement(values.map((value) => ({ value, weight: value.weight }))),
    /** One key of `{ key: weight }`. */
    key: (weights) =>
      helpers.weightedArrayElement(
        Object.entries(weights).map(([value, weight]) => ({ value, weight })),
      ),
    name({ names: locale }, sex = helpers.arrayElement(['female', 'male'])) {
      const { person } = fakerFor(locale);
      const names = [person.firstName(sex), person.lastName(sex)];
      return (locale === 'ja' ? names.reverse() : names).join(' ');
    },
  };
}
