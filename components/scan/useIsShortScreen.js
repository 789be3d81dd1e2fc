// On a short screen the camera ends above the bottom row, which lifts the guide clear of the toast.
import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 780;

export const useIsShortScreen = () => useWindowDimensions().height < ROOMY_HEIGHT;
