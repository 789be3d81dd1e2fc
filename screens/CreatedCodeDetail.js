// One created code in full.
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import CodeFacts from '../components/create/CodeFacts';
import { useCodeActions } from '../components/create/useCodeActions';
import { useCreatedCode } from '../components/create/useCreatedCodes';
import BottomBar from '../components/ui/BottomBar';
import Button from '../components/ui/Button';
import DeleteButton from '../components/ui/DeleteButton';
import HeaderBar from '../components/ui/HeaderBar';
import Page from '../components/ui/Page';
import PageScroll from '../components/ui/PageScroll';
import QueryState from '../components/ui/QueryState';
import StoredImage from '../components/ui/StoredImage';
import Touchable from '../components/ui/Touchable';
import { RADIUS, SPACE } from '../constants/metrics';
import { TEXT_SCALE } from '../constants/typography';
import { useCore } from '../contexts/CoreContext';
import { usePrompts } from '../contexts/PromptContext';
import { useRouteId } from '../hooks/useRouteId';
import { t } from '../locales';

function Detail({ code }) {
  const actions = useCodeActions();
  return (
    <>
      <PageScroll>
        <View style={styles.picture}>
          <Touchable
            aria-label={t('code.image')}
            onPress={() => router.navigate(`/code/${code.id}/image`)}
          >
            <StoredImage path={code.imagePath} icon="qr-code-outline" style={styles.image} />
          </Touchable>
          <Button
            label={t('code.toPhotos')}
            icon="images-outline"
            look="plain"
            onPress={() => actions.saveToPhotos(code)}
          />
        </View>
        <CodeFacts code={code} />
      </PageScroll>
      <BottomBar>
        <Button
          label={t('common.edit')}
          icon="create-outline"
          look="grey"
          largestScale={TEXT_SCALE.bar}
          onPress={() => router.navigate(`/code/${code.id}/edit`)}
        />
        <Button
          label={t('common.share')}
          icon="share-outline"
          look="filled"
          largestScale={TEXT_SCALE.bar}
          onPress={() => actions.share(code)}
        />
      </BottomBar>
    </>
  );
}

export default function CreatedCodeDetail() {
  const id = useRouteId();
  const query = useCreatedCode(id);
  const { codes } = useCore();
  const { report } = usePrompts();

  return (
    <Page>
      <HeaderBar
        title={t('code.title')}
        right={
          query.data && (
            <DeleteButton
              title={t('code.deleteTitle')}
              message={t('code.deleteMessage')}
              remove={() => report(t('errors.delete'), () => codes.remove(query.data))}
            />
          )
        }
      />
      <QueryState query={query} missing={t('missing.code')}>
        {(code) => <Detail code={code} />}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', gap: SPACE.xs },
  image: { width: 240, height: 240, borderRadius: RADIUS.card },
});
