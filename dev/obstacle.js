/** A reason not to start that the developer can put right. It is shown without a stack trace. */
export class Obstacle extends Error {
  constructor(...lines) {
    super(lines.join('\n'));
  }
}
