// History's title line. It stays in view, so that folding is one tap from anywhere in the list.
import { router } from 'expo-router';

import { t } from '../../locales';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import PageTitle from '../ui/PageTitle';

export default function Heading({ hasRows, hasLists, allFolded, onFoldAll, selection }) {
  if (selection.active) {
    return (
      <PageTitle variant="title" title={t('history.selected', { count: selection.count })}>
        <Button look="plain" label={t('history.selectAll')} onPress={selection.selectAll} />
        <Button look="plain" label={t('common.cancel')} onPress={selection.stop} />
      </PageTitle>
    );
  }
  return (
    <PageTitle title={t('tabs.history')}>
      {hasLists && (
        <IconButton
          label={t('history.lists')}
          icon="list-outline"
          onPress={() => router.navigate('/lists')}
        />
      )}
      {hasRows && (
        <>
          <IconButton
            label={t(allFolded ? 'history.unfoldAll' : 'history.foldAll')}
            icon={allFolded ? 'chevron-expand' : 'chevron-collapse'}
            onPress={onFoldAll}
          />
          <Button look="plain" label={t('history.select')} onPress={selection.start} />
        </>
      )}
    </PageTitle>
  );
}
