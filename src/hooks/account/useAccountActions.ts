import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../context/RuntimeContext';
import { changePassword } from '../../services/accountService';
import type { Credentials, PasswordChange } from '../../types/api';
import { useServerMutation } from '../useServerMutation';

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  return useMutation({ mutationFn: useRuntime().sessionManager.signIn });
}

export function useSignOut(): () => Promise<void> {
  return useRuntime().sessionManager.signOut;
}

export function useChangePassword(): UseMutationResult<void, Error, PasswordChange> {
  return useServerMutation(changePassword);
}
