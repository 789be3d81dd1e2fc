// One created code in full.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import Badge from '../components/Badge';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import Card from '../components/Card';
import DeleteAction from '../components/DeleteAction';
import LongText from '../components/detail/LongText';
import Fact from '../components/Fact';
import HeaderBar from '../components/HeaderBar';
import Line from '../components/Line';
import Loaded from '../components/Loaded';
import Page from '../components/Page';
import PageScroll from '../components/PageScroll';
import StoredImage from '../components/StoredImage';
import Tap from '../components/Tap';
import Words from '../components/Words';
import { RADIUS } from '../constants/metrics';
import { useCore } from '../contexts/CoreContext';
import { usePrompts } from '../contexts/PromptContext';
import { useCodeActions } from '../hooks/useCodeActions';
import { useRouteId } from '../hooks/useRouteId';
import { useStored } from '../hooks/useStored';
import { say } from '../locales';
import { fullTime } from '../utils/times';

function Detail({ code }) {
  const actions = useCodeActions();
  return (
    <PageScroll>
      <Tap
        aria-label={say('code.image')}
        onPress={() => router.navigate(`/code/${code.id}/image`)}
        style={styles.centre}
      >
        <StoredImage path={code.imagePath} icon="qr-code-outline" style={styles.image} />
      </Tap>
      <Card>
        {code.label && <Words kind="heading">{code.label}</Words>}
        <Line wrap>
          <Badge label={say(`create.types.${code.type}`)} />
          <Badge label={`${say('create.level')} ${code.ecLevel}`} tone="muted" />
        </Line>
        <LongText text={code.payload} />
        <Fact label={say('code.created')}>{fullTime(code.createdAt)}</Fact>
        <ButtonRow>
          <Button
            label={say('common.share')}
            icon="share-outline"
            onPress={() => actions.share(code)}
          />
          <Button
            label={say('common.edit')}
            icon="create-outline"
            onPress={() => router.navigate(`/code/${code.id}/edit`)}
          />
        </ButtonRow>
        <Button
          label={say('code.toPhotos')}
          icon="images-outline"
          onPress={() => actions.saveToPhotos(code)}
        />
      </Card>
    </PageScroll>
  );
}

export default function CreatedCodeDetail() {
  const id = useRouteId();
  const query = useStored(['code', id], ({ store }) => store.codes.get(id));
  const { history } = useCore();
  const { report } = usePrompts();

  return (
    <Page>
      <HeaderBar
        title={say('code.title')}
        right={
          query.data && (
            <DeleteAction
              title={say('code.deleteTitle')}
              message={say('code.deleteMessage')}
              remove={() => report(say('errors.delete'), () => history.removeCode(query.data))}
            />
          )
        }
      />
      <Loaded query={query} missing={say('missing.code')}>
        {(code) => <Detail code={code} />}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  centre: { alignSelf: 'center' },
  image: { width: 260, height: 260, borderRadius: RADIUS.card },
});
