/** Italian freephone numbers, and Roma Capitale's call centre. */
const PHONE_NUMBER_PATTERN = /\b(800 \d{3} \d{3}|060606)\b/;

export interface TextSegment {
  text: string;
  phoneUrl?: string;
}

export function splitAtPhoneNumbers(text: string): TextSegment[] {
  // With one capture group, `split` puts the matches at the odd indexes.
  return text
    .split(PHONE_NUMBER_PATTERN)
    .map((part, index) =>
      index % 2 === 1
        ? { text: part, phoneUrl: `tel:${part.replaceAll(' ', '')}` }
        : { text: part },
    );
}
