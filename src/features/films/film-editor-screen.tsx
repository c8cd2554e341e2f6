import { View } from 'react-native';

import { EditorScreen } from '@/components/form/editor-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { FieldError } from '@/components/ui/field';
import type { StackScreenProps } from '@/navigation/routes';

import { LookupButton, LookupResults } from './lookup-controls';
import { PosterField } from './poster-field';
import { useFilmEditor } from './use-film-editor';
import { ViewingFields } from './viewing-fields';

export function FilmEditorScreen({ route }: StackScreenProps<'FilmEditor'>) {
  const { form, poster, lookup, save } = useFilmEditor(route.params);
  const { errors } = form.formState;
  const isNewFilm = route.params?.filmId === undefined;

  return (
    <EditorScreen title={isNewFilm ? 'New film' : 'Edit film'} onSave={save}>
      <View className="flex-row gap-3.5">
        <PosterField
          uri={poster.uri}
          isDownloading={lookup.isDownloadingPoster}
          onChange={poster.setDraft}
        />
        <View className="flex-1 gap-2">
          <FormTextField
            form={form}
            name="title"
            nextName="year"
            label="Title"
            autoCapitalize="words"
            autoFocus={isNewFilm}
          />
          <LookupButton lookup={lookup} />
        </View>
      </View>
      <LookupResults lookup={lookup} />
      <View className="gap-1.5">
        <View className="flex-row gap-3.5">
          <FormTextField
            form={form}
            name="year"
            nextName="director"
            label="Year"
            keyboardType="number-pad"
            isErrorHidden
            className="w-24"
          />
          <FormTextField
            form={form}
            name="director"
            nextName="genre"
            label="Director"
            autoCapitalize="words"
            autoCorrect={false}
            isErrorHidden
            className="flex-1"
          />
        </View>
        <FieldError message={errors.year?.message} />
        <FieldError message={errors.director?.message} />
      </View>
      <ViewingFields form={form} />
      <FormTextField form={form} name="genre" nextName="plot" label="Genre" />
      <FormTextField
        form={form}
        name="plot"
        label="Plot"
        placeholder="What is it about?"
        multiline
      />
      <FormTextField
        form={form}
        name="note"
        label="Your note"
        placeholder="What do you want to remember?"
        multiline
      />
    </EditorScreen>
  );
}
