import { useNavigation } from '@react-navigation/native';
import { BlankState } from '@/components/feedback/BlankState';
import { ActionButton } from '@/components/forms/ActionButton';
import { BringJournal } from './BringJournal';
import { FirstSync, SignInOffer } from './FirstSync';

export function EmptyJournal({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <FirstSync>
      <BlankState
        icon="map-pin"
        title={title}
        message="Log a dish, and always find your way back."
        action={{
          text: 'Add your first dish',
          onPress: () => navigation.navigate('EntryEditor'),
        }}>
        <ActionButton
          kind="text"
          text="Start from your photos"
          onPress={() => navigation.navigate('RollReview')}
        />
        <SignInOffer />
        <BringJournal />
      </BlankState>
    </FirstSync>
  );
}
