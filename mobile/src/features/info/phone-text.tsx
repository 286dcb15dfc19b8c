import { InlineLink } from './inline-link';
import { splitAtPhoneNumbers } from './phone-numbers';

const NO_BREAK_SPACE = '\u00a0';

/** Renders `text` with tappable phone numbers. Use it inside a Text. */
export function PhoneText({ text }: { text: string }) {
  return splitAtPhoneNumbers(text).map((segment, index) =>
    segment.phoneUrl ? (
      <InlineLink key={index} href={segment.phoneUrl}>
        {segment.text.replaceAll(' ', NO_BREAK_SPACE)}
      </InlineLink>
    ) : (
      segment.text
    ),
  );
}
