// A route's id. A link from outside can hold anything, so it is only ever looked up as text.
import { useLocalSearchParams } from 'expo-router';

export const useRouteId = () => String(useLocalSearchParams().id);
