import { useEffect, useRef, useState } from 'react';
import { getConnectFailure, type ConnectFailure } from '../services/github/auth/getConnectFailure';
import {
  verifyPersonalToken,
  type PersonalTokenProblem,
} from '../services/github/auth/verifyPersonalToken';
import { connectAccount } from '../store/session/connectAccount';
import { useAppDispatch } from './storeHooks';
import { useServices } from './useServices';

interface PersonalTokenForm {
  input: string;
  failure: PersonalTokenProblem | ConnectFailure | null;
  isSubmitting: boolean;
  changeInput(input: string): void;
  submitToken(): Promise<void>;
}

/** Unmounting the calling component cancels the verification. */
export function usePersonalTokenForm(): PersonalTokenForm {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [input, setInput] = useState('');
  const [failure, setFailure] = useState<PersonalTokenForm['failure']>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function submitToken(): Promise<void> {
    if (abortController.current) {
      return;
    }
    abortController.current = new AbortController();
    setFailure(null);
    setIsSubmitting(true);
    try {
      const result = await verifyPersonalToken(services, input, abortController.current.signal);
      if ('problem' in result) {
        setFailure(result.problem);
      } else {
        await dispatch(connectAccount(result.account, result.credentials));
      }
    } catch (error) {
      setFailure(getConnectFailure(error));
    }
    abortController.current = null;
    setIsSubmitting(false);
  }

  return {
    input,
    failure,
    isSubmitting,
    submitToken,
    changeInput(text) {
      setInput(text);
      setFailure(null);
    },
  };
}
