import {
  deleteChildProfile,
  listChildProfiles,
  saveChildProfile,
} from '../../../shared/database/childProfiles';
import { useLocalMutation, useLocalQuery } from '../../../shared/hooks/useLocalQuery';

export const childProfileKeys = {
  list: () => ['childProfiles'],
};

export function useChildProfiles() {
  return useLocalQuery({
    queryKey: childProfileKeys.list(),
    queryFn: listChildProfiles,
    recordTypes: ['childProfile'],
  });
}

export function useSaveChildProfile(options) {
  return useLocalMutation(saveChildProfile, options);
}

export function useDeleteChildProfile(options) {
  return useLocalMutation(deleteChildProfile, options);
}
