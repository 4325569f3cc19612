const UNSCORED = -1;
const TOP = { score: Infinity };
const BOTTOM = { score: -Infinity };

/** Orders rows of a table: by score, then time, then id, highest first. Scores are whole, from 0. */
export class Ranking {
  #table;
  #rows;
  #scores;

  constructor(table, rows) {
    this.#table = table;
    this.#rows = rows;
    this.#scores = new Int32Array(rows.length);
  }

  /** Adds `scoreOf(value, code)` to each row, asking once for each distinct value of the field. */
  add(field, scoreOf) {
    const { codes, values } = this.#table.columns[field];
    const [rows, scores] = [this.#rows, this.#scores];
    const known = new Int32Array(values.length).fill(UNSCORED);
    for (let at = 0; at < rows.length; at++) {
      const code = codes[rows[at]];
      if (known[code] === UNSCORED) known[code] = scoreOf(values[code], code);
      scores[at] += known[code];
    }
    return this;
  }

  /** Replaces each score with `convertScore(score)`. */
  mapScores(convertScore) {
    const scores = this.#scores;
    for (let index = 0; index < scores.length; index++) scores[index] = convertScore(scores[index]);
    return this;
  }

  /** Positive if the row comes before the place, negative if after it. */
  #compare(row, score, place) {
    const lead = score - place.score || this.#table.times[row] - place.time;
    if (lead !== 0) return lead;
    const id = this.#table.idAt(row);
    return (id > place.id) - (id < place.id);
  }

  /** The first `count` rows behind the place `after`, each as its place `{ score, time, id, row }`. */
  first(count, after = TOP) {
    const [table, rows, scores] = [this.#table, this.#rows, this.#scores];
    const best = [];
    let last = BOTTOM;
    // Later rows tend to be newer, so from the end few displace those already held.
    for (let at = rows.length - 1; at >= 0; at--) {
      const row = rows[at];
      const score = scores[at];
      if (this.#compare(row, score, last) < 0 || this.#compare(row, score, after) >= 0) continue;
      const behind = best.findLastIndex((place) => this.#compare(row, score, place) < 0);
      best.splice(behind + 1, 0, { score, time: table.times[row], id: table.idAt(row), row });
      if (best.length > count) best.pop();
      if (best.length === count) last = best.at(-1);
    }
    return best;
  }
}
