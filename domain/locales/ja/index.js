import cldr from 'cldr-localenames-full/main/ja/territories.json' with { type: 'json' };
import { countryNames } from '../countryNames.js';
import ownNames from './countries.json' with { type: 'json' };
import levelGuide from './levelGuide.json' with { type: 'json' };
import vocabulary from './vocabulary.json' with { type: 'json' };

export default { vocabulary, levelGuide, countries: countryNames(cldr, ownNames) };
