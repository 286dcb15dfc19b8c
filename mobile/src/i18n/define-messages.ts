/** Declares a feature's text. A missing, extra or differently typed Italian key does not compile. */
export function defineMessages<Messages>(messages: { en: Messages; it: NoInfer<Messages> }) {
  return messages;
}
