/** On a phone, Return adds a line and a multiline input grows by itself. */
export const getComposerInputProps = () => ({});
