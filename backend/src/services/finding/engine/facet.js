import { reaching } from './arrays.js';
import { RowSet } from './rowSet.js';

// Comparing two sets costs about as much as visiting one row in this many.
const ROWS_PER_VISIT = 24;

/** A column as a filter sees it: each value is found by the options that `optionsOf` gives. */
export class Facet {
  #column;
  #optionsOf;
  #numberOf = new Map();
  #sorted = [];
  // The options of a code, by number, lie in #numbers from #starts[code] up to #starts[code + 1].
  #numbers = new Uint16Array();
  #starts = [0];
  // By option number. A set is made when first asked for, and kept right from then on.
  #sets = [];

  constructor(column, optionsOf) {
    this.#column = column;
    this.#optionsOf = optionsOf;
  }

  #learnNewValues() {
    const { values } = this.#column;
    for (let code = this.#starts.length - 1; code < values.length; code++) {
      let end = this.#starts[code];
      for (const option of this.#optionsOf(values[code])) {
        if (!this.#numberOf.has(option)) this.#numberOf.set(option, this.#numberOf.size);
        this.#numbers = reaching(this.#numbers, end);
        this.#numbers[end++] = this.#numberOf.get(option);
      }
      this.#starts.push(end);
    }
  }

  #eachOption(code, visit) {
    for (let at = this.#starts[code]; at < this.#starts[code + 1]; at++) visit(this.#numbers[at]);
  }

  #setOf(number) {
    if (this.#sets[number]) return this.#sets[number];
    const { codes, values } = this.#column;
    const isFound = new Uint8Array(values.length);
    for (let code = 0; code < values.length; code++) {
      this.#eachOption(code, (option) => (isFound[code] |= option === number));
    }
    const set = RowSet.withRoomFor(codes.length);
    for (let row = 0; row < codes.length; row++) if (isFound[codes[row]]) set.add(row);
    return (this.#sets[number] = set);
  }

  /** Call it once the column holds a new value for `row`. */
  refresh(row) {
    if (this.#sets.length === 0) return;
    this.#learnNewValues();
    this.#sets.forEach((set) => set.delete(row));
    this.#eachOption(this.#column.codes[row], (number) => this.#sets[number]?.add(row));
  }

  /** The rows that any of `options` finds. */
  rowsWith(options) {
    this.#learnNewValues();
    const numbers = options.flatMap((option) => this.#numberOf.get(option) ?? []);
    return RowSet.union(numbers.map((number) => this.#setOf(number)));
  }

  /** In alphabetical order: the order in which options were met would tell of hidden rows. */
  #named(countOf) {
    if (this.#sorted.length < this.#numberOf.size) this.#sorted = [...this.#numberOf.keys()].sort();
    const counts = {};
    for (const option of this.#sorted) {
      const count = countOf(this.#numberOf.get(option));
      if (count > 0) counts[option] = count;
    }
    return counts;
  }

  /** How many rows each option finds in `set`, whose array is `rows`, by the cheaper of two ways. */
  count(set, rows) {
    this.#learnNewValues();
    if (this.#numberOf.size * this.#column.codes.length < rows.length * ROWS_PER_VISIT) {
      return this.#named((number) => set.countShared(this.#setOf(number)));
    }
    const tally = this.#column.tally(rows);
    const counts = new Int32Array(this.#numberOf.size);
    const [starts, numbers] = [this.#starts, this.#numbers];
    for (let code = 0; code < tally.length; code++) {
      if (tally[code] === 0) continue;
      for (let at = starts[code]; at < starts[code + 1]; at++) counts[numbers[at]] += tally[code];
    }
    return this.#named((number) => counts[number]);
  }

  /** How many distinct values of the column `groups` each option finds among `rows`. */
  countGroups(rows, groups) {
    this.#learnNewValues();
    const found = Array.from(this.#numberOf, () => RowSet.withRoomFor(groups.values.length));
    for (const row of rows) {
      this.#eachOption(this.#column.codes[row], (number) => found[number].add(groups.codes[row]));
    }
    return this.#named((number) => found[number].count());
  }
}
