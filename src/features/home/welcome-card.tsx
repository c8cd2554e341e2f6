import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { PlaceholderPoster } from '@/components/poster/placeholder-poster';
import { POSTER_MOTIFS } from '@/components/poster/poster-motifs';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { POSTER_PALETTES } from '@/constants/poster-palettes';
import { RAISED_SHADOW } from '@/constants/tokens';
import { useDataFlows } from '@/features/settings/use-data-flows';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';

/** Back to front. The indexes select from `POSTER_PALETTES` and `POSTER_MOTIFS`. */
const FANNED_POSTERS = [
  { title: '', paletteIndex: 0, motifIndex: 2, width: 62, offset: -56, degrees: -10 },
  { title: '', paletteIndex: 1, motifIndex: 1, width: 62, offset: 56, degrees: 10 },
  { title: 'Your first film', paletteIndex: 6, motifIndex: 5, width: 72, offset: 0, degrees: 0 },
];

function FannedPosters() {
  return (
    <View aria-hidden className="mb-2 h-28 items-center justify-end">
      {FANNED_POSTERS.map(({ title, paletteIndex, motifIndex, width, offset, degrees }) => (
        <View
          key={offset}
          className="absolute bottom-1 overflow-hidden rounded-image"
          style={{
            boxShadow: RAISED_SHADOW,
            transform: [{ translateX: offset }, { rotate: `${degrees}deg` }],
          }}
        >
          <PlaceholderPoster
            title={title}
            year={null}
            width={width}
            palette={POSTER_PALETTES[paletteIndex]}
            motif={POSTER_MOTIFS[motifIndex]}
          />
        </View>
      ))}
    </View>
  );
}

export function WelcomeCard() {
  const isSmallScreen = useIsSmallScreen();
  const navigation = useNavigation();
  const { startImport } = useDataFlows();
  return (
    <Card className="gap-1.5 p-5">
      {!isSmallScreen && <FannedPosters />}
      <Text role="heading" variant="heading" className="-mx-2 text-center">
        Keep what a film leaves with you
      </Text>
      <Text color="textMuted" className="text-center">
        Stills, reviews and lines, in one private notebook on your phone.
      </Text>
      <Button
        label="Start by adding a film"
        icon="add"
        className="mt-3"
        onPress={() => navigation.navigate('FilmEditor')}
      />
      <Touchable className="-mx-2 -mb-3 min-h-11 justify-center" onPress={startImport}>
        <Text color="textMuted" className="text-center">
          Moving phones?{' '}
          <Text variant="bodyStrong" color="accent">
            Import a backup
          </Text>
        </Text>
      </Touchable>
    </Card>
  );
}
