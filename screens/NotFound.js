// Where a link to no known screen ends up.
import HeaderBar from '../components/HeaderBar';
import Page from '../components/Page';
import Placeholder from '../components/Placeholder';
import { say } from '../locales';

export default function NotFound() {
  return (
    <Page>
      <HeaderBar title={say('missing.page')} />
      <Placeholder icon="help-circle-outline" title={say('missing.link')} />
    </Page>
  );
}
