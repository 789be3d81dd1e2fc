// Where a link to no known screen ends up.
import EmptyState from '../components/ui/EmptyState';
import HeaderBar from '../components/ui/HeaderBar';
import Page from '../components/ui/Page';
import { t } from '../locales';

export default function NotFound() {
  return (
    <Page>
      <HeaderBar title={t('missing.page')} />
      <EmptyState icon="help-circle-outline" title={t('missing.link')} />
    </Page>
  );
}
