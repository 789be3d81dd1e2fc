// The user's lists with their progress, and the preview of a file while one is being imported.
import ListCard from '../components/lists/ListCard';
import ListPreview from '../components/lists/ListPreview';
import { useListImport } from '../components/lists/useListImport';
import { useListMenu } from '../components/lists/useListMenu';
import AppText from '../components/ui/AppText';
import BottomBar from '../components/ui/BottomBar';
import Button from '../components/ui/Button';
import EmptyState from '../components/ui/EmptyState';
import HeaderBar from '../components/ui/HeaderBar';
import Page from '../components/ui/Page';
import PageScroll from '../components/ui/PageScroll';
import QueryState from '../components/ui/QueryState';
import { sampleCodes } from '../components/Viewfinder/sampleCodes';
import { useLists } from '../hooks/useLists';
import { t } from '../locales';

function NoLists({ onOpen }) {
  return (
    <EmptyState icon="list-outline" title={t('lists.none')} hint={t('lists.noneHint')}>
      {sampleCodes && (
        <>
          <Button
            label={t('lists.sample.use')}
            look="plain"
            onPress={() => onOpen(sampleCodes.listFile)}
          />
          <AppText variant="caption" tone="muted" centred>
            {t('lists.sample.hint')}
          </AppText>
        </>
      )}
    </EmptyState>
  );
}

export default function Lists() {
  const query = useLists();
  const openMenu = useListMenu();
  const { preview, pick, open, revise, accept, cancel } = useListImport();

  if (preview)
    return <ListPreview preview={preview} onRevise={revise} onUse={accept} onCancel={cancel} />;

  return (
    <Page>
      <HeaderBar title={t('lists.title')} />
      <PageScroll contentStyle={{ flexGrow: 1 }}>
        <QueryState query={query}>
          {(lists) =>
            lists.length === 0 ? (
              <NoLists onOpen={open} />
            ) : (
              lists.map((list) => <ListCard key={list.id} list={list} onMenu={openMenu} />)
            )
          }
        </QueryState>
      </PageScroll>
      <BottomBar>
        <Button
          label={t('lists.import')}
          icon="document-text-outline"
          look="filled"
          onPress={pick}
        />
      </BottomBar>
    </Page>
  );
}
