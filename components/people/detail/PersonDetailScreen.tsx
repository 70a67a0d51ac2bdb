import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { colors } from '../../../constants/theme';
import { useMapNavigation } from '../../../hooks/useMapNavigation';
import { useToday } from '../../../hooks/useToday';
import { useAppSelector } from '../../../store/hooks';
import { useDeletePersonMutation, useGetPersonProfileQuery } from '../../../store/personApi';
import { selectPeopleById } from '../../../store/selectors';
import { ConnectionsSection } from '../../connections/ConnectionsSection';
import { PersonTimeline } from '../../journal/PersonTimeline';
import { LastDiscussed } from '../../recall/LastDiscussed';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Deferred } from '../../ui/Deferred';
import { IconButton } from '../../ui/IconButton';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { useToast } from '../../ui/ToastHost';
import { PersonNotFoundScreen } from '../PersonNotFoundScreen';
import { DeletePersonDialog } from './DeletePersonDialog';
import { DetailsSection } from './DetailsSection';
import { NotesSection } from './NotesSection';
import { PersonHeader } from './PersonHeader';

type Props = { personId: string };

export function PersonDetailScreen({ personId }: Props): ReactNode {
  const today = useToday();
  const { showToast } = useToast();
  const { showPersonOnMap } = useMapNavigation();
  const person = useAppSelector(selectPeopleById).get(personId);
  const profileQuery = useGetPersonProfileQuery(personId);
  const [deletePerson, deletion] = useDeletePersonMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const profile = profileQuery.data;

  // Only the profile query can tell that a person does not exist: the list of people lags a save.
  if (profile === null && !deletion.isSuccess) return <PersonNotFoundScreen />;
  if (person === undefined) {
    return (
      <Screen>
        <ScreenHeader />
        {!deletion.isSuccess && <QueryFallback query={profileQuery} />}
      </Screen>
    );
  }

  const { name } = person;
  const editPath = `/person/${personId}/edit`;

  async function handleDelete(): Promise<void> {
    await deletePerson(personId).unwrap();
    router.back();
    showToast(`${name} was deleted.`);
  }

  return (
    <Screen>
      <ScreenHeader>
        <IconButton
          icon="create-outline"
          label="Edit person"
          color={colors.accent}
          onPress={() => router.push(editPath)}
        />
        <IconButton
          icon="trash-outline"
          label="Delete person"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ScreenHeader>
      <ScreenScrollView>
        <PersonHeader person={person} />
        <Card isAccented>
          <LastDiscussed personId={personId} />
        </Card>
        <ConnectionsSection personId={personId} />
        {profile ? (
          <Deferred>
            <DetailsSection profile={profile} />
            <NotesSection
              notes={profile.notes}
              onEdit={() => router.push(`${editPath}?focusNotes=1`)}
            />
            <PersonTimeline personId={personId} />
          </Deferred>
        ) : (
          <QueryFallback query={profileQuery} />
        )}
      </ScreenScrollView>
      <BottomBar>
        <Button
          isFlexible
          label="Met today"
          onPress={() => router.push(`/entry/${today}?personId=${personId}`)}
        />
        <Button
          isFlexible
          variant="secondary"
          label="Show on map"
          onPress={() => showPersonOnMap(personId)}
        />
      </BottomBar>
      {isConfirmingDeletion && (
        <DeletePersonDialog
          person={person}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
