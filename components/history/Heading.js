// History's title line. It stays in view, so that folding is one tap from anywhere in the list.
import { say } from '../../locales';
import Button from '../Button';
import IconButton from '../IconButton';
import PageTitle from '../PageTitle';

export default function Heading({ hasRows, allFolded, onFoldAll, selection }) {
  if (selection.active) {
    return (
      <PageTitle kind="title" title={say('history.selected', { count: selection.count })}>
        <Button look="plain" label={say('history.selectAll')} onPress={selection.selectAll} />
        <Button look="plain" label={say('common.cancel')} onPress={selection.stop} />
      </PageTitle>
    );
  }
  return (
    <PageTitle title={say('tabs.history')}>
      {hasRows && (
        <>
          <IconButton
            label={say(allFolded ? 'history.unfoldAll' : 'history.foldAll')}
            icon={allFolded ? 'chevron-expand' : 'chevron-collapse'}
            onPress={onFoldAll}
          />
          <Button look="plain" label={say('history.select')} onPress={selection.start} />
        </>
      )}
    </PageTitle>
  );
}
