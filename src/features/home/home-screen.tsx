import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/screen';
import { useNotebook } from '@/stores/notebook-context';

import { CountCards } from './count-cards';
import { FilmsPerMonthCard } from './films-per-month-card';
import { HomeHeader } from './home-header';
import { MaterialsByCategoryCard } from './materials-by-category-card';
import { ProjectCompletionCard } from './project-completion-card';
import { WelcomeCard } from './welcome-card';

export function HomeScreen() {
  const insets = useSafeAreaInsets();
  const hasFilms = useNotebook((state) => state.films.length > 0);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <View className="bg-header" style={{ height: insets.top }} />
      <ScrollView ref={scrollViewRef}>
        {/* Continues the header's colour into the iOS overscroll area. */}
        <View className="absolute inset-x-0 -top-[600px] h-[600px] bg-header" />
        <HomeHeader />
        <View className="gap-3 p-4">
          {!hasFilms && <WelcomeCard />}
          <FilmsPerMonthCard />
          <CountCards />
          <MaterialsByCategoryCard />
          <ProjectCompletionCard />
        </View>
      </ScrollView>
    </Screen>
  );
}
