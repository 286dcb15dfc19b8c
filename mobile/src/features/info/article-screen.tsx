import { useLocalSearchParams } from 'expo-router';
import { useGuide } from '../../content/use-content';
import { useLanguage } from '../../i18n/language-context';
import { NotFoundScreen } from '../../navigation/not-found-screen';
import { Screen } from '../../navigation/screen';
import { SourceLine } from '../sources/source-line';
import { CallButtons } from './call-buttons';
import { Markdown } from './markdown';

export function ArticleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const language = useLanguage();
  const article = useGuide().articles.find((candidate) => candidate.id === id);
  if (!article) return <NotFoundScreen />;
  return (
    <Screen key={id} title={article.title[language]}>
      <Markdown source={article.body[language]} />
      <CallButtons text={article.body[language]} />
      <SourceLine sourceIds={article.sources} />
    </Screen>
  );
}
