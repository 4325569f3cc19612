import { ensureCapacity } from './arrays.js';

// Shared by all rankings: one for each search would be megabytes of garbage.
let scoreBuffer = new Int32Array();

/** The loop is unrolled for the same reason as in `Column.countCodes`. */
function addScores(scores, rows, codes, scoreByCode) {
  let index = 0;
  for (; index + 3 < rows.length; index += 4) {
    const score0 = scoreByCode[codes[rows[index]]];
    const score1 = scoreByCode[codes[rows[index + 1]]];
    const score2 = scoreByCode[codes[rows[index + 2]]];
    const score3 = scoreByCode[codes[rows[index + 3]]];
    scores[index] += score0;
    scores[index + 1] += score1;
    scores[index + 2] += score2;
    scores[index + 3] += score3;
  }
  for (; index < rows.length; index++) scores[index] += scoreByCode[codes[rows[index]]];
}

function convertScores(scores, rowCount, convertScore) {
  for (let index = 0; index < rowCount; index++) scores[index] = convertScore(scores[index]);
}

/** Orders rows of a table: by score, then time, then id, highest first. Scores are whole, from 0. */
export class Ranking {
  #rows;
  // Functions that `first` calls in turn, each with the scores of `#rows` to modify.
  #scoringSteps = [];
  #getPenalty = () => 0;

  constructor(table, rows) {
    this.table = table;
    this.#rows = rows;
  }

  /**
   * Adds `getScore(value, code)` to each row. It is called for each row or for each value of
   * `field`, whichever are fewer.
   */
  add(field, getScore) {
    const { codes, values } = this.table.columns[field];
    const rows = this.#rows;
    function scoreEachRow(scores) {
      for (let index = 0; index < rows.length; index++) {
        const code = codes[rows[index]];
        scores[index] += getScore(values[code], code);
      }
    }
    function scoreEachValue(scores) {
      const scoreByCode = new Int32Array(values.map((value, code) => getScore(value, code)));
      if (scoreByCode.some(Boolean)) addScores(scores, rows, codes, scoreByCode);
    }
    this.#scoringSteps.push(rows.length < values.length ? scoreEachRow : scoreEachValue);
    return this;
  }

  /**
   * Subtracts `getPenalty(row)`, which must not be negative, from each final score. It may be slow:
   * it is called only for the rows that would otherwise be among the best.
   */
  setPenalty(getPenalty) {
    this.#getPenalty = getPenalty;
    return this;
  }

  /** Replaces each score with `convertScore(score)`. */
  mapScores(convertScore) {
    this.#scoringSteps.push((scores) => convertScores(scores, this.#rows.length, convertScore));
    return this;
  }

  #computeScores() {
    scoreBuffer = ensureCapacity(scoreBuffer, this.#rows.length).fill(0, 0, this.#rows.length);
    for (const runStep of this.#scoringSteps) runStep(scoreBuffer);
    return scoreBuffer;
  }

  /** Positive if `row` sorts before `sortKey`, negative if after it, and 0 if only ids can tell. */
  #compareRow(row, score, sortKey) {
    return score - sortKey.score || this.table.times[row] - sortKey.time;
  }

  #isAfterRow(row, score, sortKey) {
    const order = this.#compareRow(row, score, sortKey);
    return (order || this.table.ids.compareRows(row, sortKey.row)) < 0;
  }

  /** A cursor may come from another process, where its listing has another row. */
  #isAfterCursor(row, score, cursor) {
    const order = this.#compareRow(row, score, cursor);
    return (order || this.table.ids.compareWithUuid(row, cursor.id)) < 0;
  }

  #findInsertionIndex(sortKeys, row, score) {
    let low = 0;
    let high = sortKeys.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.#isAfterRow(row, score, sortKeys[middle])) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** The first `count` rows after the sort key `cursor`, each as `{ score, time, id, row }`. */
  first(count, cursor) {
    const [table, rows, scores] = [this.table, this.#rows, this.#computeScores()];
    const best = [];
    let minScore = 0;
    // Later rows tend to be newer, so from the end few displace those already in `best`.
    for (let index = rows.length - 1; index >= 0; index--) {
      if (scores[index] < minScore) continue;
      const row = rows[index];
      const score = scores[index] - this.#getPenalty(row);
      if (best.length === count && this.#isAfterRow(row, score, best[count - 1])) continue;
      if (cursor && !this.#isAfterCursor(row, score, cursor)) continue;
      const sortKey = { score, time: table.times[row], row };
      best.splice(this.#findInsertionIndex(best, row, score), 0, sortKey);
      if (best.length > count) best.pop();
      if (best.length === count) minScore = best[count - 1].score;
    }
    return best.map(({ score, time, row }) => ({ score, time, row, id: table.ids.getUuid(row) }));
  }
}
