// Going back. A screen opened by a link has nothing behind it.
import { router } from 'expo-router';

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** Closes the screens above the tabs on the way. */
export const goToScan = () => router.dismissTo('/');
