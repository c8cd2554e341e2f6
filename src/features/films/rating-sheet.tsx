import { useState } from 'react';
import { View } from 'react-native';

import { SheetBody } from '@/components/overlay/sheet-body';
import { useOverlay } from '@/components/overlay/use-overlay';
import { Button } from '@/components/ui/button';
import type { Film } from '@/domain/film';
import { useActions } from '@/stores/notebook-context';

import { RatingControl } from './rating-control';

/** Edits the rating of `film` alone. It stays open when the save fails. */
export function RatingSheet({ film, onSaved }: { film: Film; onSaved: () => void }) {
  const { updateFilmViewing } = useActions();
  const { reportFailure } = useOverlay();
  const [rating, setRating] = useState(film.rating);

  async function saveRating() {
    const saving = updateFilmViewing(film.id, { rating });
    if (await reportFailure(saving, 'Couldn’t save the rating. Try again.')) onSaved();
  }

  return (
    <SheetBody title={`Rate “${film.title}”`}>
      <View>
        <RatingControl rating={rating} onChange={setRating} />
      </View>
      <Button label="Save rating" onPress={() => void saveRating()} />
    </SheetBody>
  );
}
