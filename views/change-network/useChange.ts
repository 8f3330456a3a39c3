import {useState} from 'react';
import {useRunningWork} from '../../components/useRunningWork';
import type {
  ChangeAttempt,
  ChangeRequest,
} from '../../devices/readdress/changeNetwork';
import type {ChangeCheck} from '../../devices/readdress/checkChange';
import type {Stop} from '../../devices/readdress/stop';
import {useAppDispatch} from '../../store/hooks';
import {confirmChange, sendChange} from '../../store/networkChange';

type Stage =
  | {page: 'form'}
  | {page: 'review' | 'sending' | 'checking'; request: ChangeRequest}
  /** Nothing was written. */
  | {page: 'stopped'; request: ChangeRequest; stop: Stop}
  | {
      page: 'checked';
      request: ChangeRequest;
      attempt: ChangeAttempt;
      check: ChangeCheck;
    };

/** Takes a change from the form to its outcome. */
export const useChange = () => {
  const dispatch = useAppDispatch();
  const [stage, setStage] = useState<Stage>({page: 'form'});
  const {abort, runAlone} = useRunningWork();

  const look = async (
    request: ChangeRequest,
    attempt: ChangeAttempt,
    signal: AbortSignal,
  ) => {
    setStage({page: 'checking', request});
    const check = await dispatch(confirmChange({...request, signal}, attempt));
    setStage({page: 'checked', request, attempt, check});
  };

  return {
    stage,
    abort,
    edit: () => setStage({page: 'form'}),
    review: (request: ChangeRequest) => setStage({page: 'review', request}),
    send: (request: ChangeRequest) =>
      runAlone(async signal => {
        setStage({page: 'sending', request});
        const attempt = await dispatch(sendChange({...request, signal}));
        if (attempt.stop && attempt.writes === 0) {
          setStage({page: 'stopped', request, stop: attempt.stop});
        } else {
          await look(request, attempt, signal);
        }
      }),
    lookAgain: (request: ChangeRequest, attempt: ChangeAttempt) =>
      runAlone(signal => look(request, attempt, signal)),
  };
};
