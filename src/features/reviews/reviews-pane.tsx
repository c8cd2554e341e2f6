import { useNavigation } from '@react-navigation/native';

import { WritingHeader, type WritingPaneProps } from '../writing/writing-header';

export function ReviewsPane(props: WritingPaneProps) {
  const navigation = useNavigation();
  return (
    <WritingHeader
      {...props}
      overline="Movie Notes"
      searchLabel="Search"
      addLabel="New review"
      onAdd={() => navigation.navigate('ReviewWriter')}
    />
  );
}
