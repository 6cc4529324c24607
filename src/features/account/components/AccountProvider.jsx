import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../shared/hooks/useServices';
import { AccountSessionContext } from '../hooks/useAccountSession';
import { createAccountSession } from '../lib/accountSession';

/** Provides the session. A query with `meta.serverEvent` refetches on that live update. */
export function AccountProvider({ children }) {
  const services = useServices();
  const { billing, liveUpdates } = services;
  const queryClient = useQueryClient();
  const [session] = useState(() => createAccountSession(services));
  const token = useStore(session.store, (state) => state.token);

  useEffect(() => {
    session.loadSession();
    return billing.onChange(session.synchronizeSubscription);
  }, [billing, session]);

  useEffect(() => {
    if (!token) return undefined;
    return liveUpdates.connect(token, (eventName) => {
      if (eventName === 'subscription_updated') session.refreshAccount();
      queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.serverEvent === eventName });
    });
  }, [liveUpdates, queryClient, session, token]);

  return <AccountSessionContext value={session}>{children}</AccountSessionContext>;
}
