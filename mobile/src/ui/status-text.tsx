import { Text, type TextProps } from './text';
import { useAnnouncement } from './use-announcement';

/** A line, such as a result count, that screen readers announce when it changes. */
export function StatusText(props: TextProps & { children: string }) {
  useAnnouncement(props.children);
  return <Text role="status" aria-live="polite" variant="caption" colour="textMuted" {...props} />;
}
