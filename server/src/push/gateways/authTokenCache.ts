export interface AuthToken {
  value: string;
  refreshAtMs: number;
}

interface AuthTokenCache {
  getToken: () => Promise<string>;
  /** Discards a token that the gateway refused, unless it has already been replaced. */
  invalidateToken: (value: string) => void;
}

/** Reuses a bearer token until its `refreshAtMs`. Concurrent callers share one `createToken` call. */
export function createAuthTokenCache(createToken: () => Promise<AuthToken>): AuthTokenCache {
  let token: AuthToken | undefined;
  let pendingToken: Promise<AuthToken> | undefined;

  return {
    async getToken() {
      if (token && Date.now() < token.refreshAtMs) return token.value;
      pendingToken ??= createToken().finally(() => {
        pendingToken = undefined;
      });
      token = await pendingToken;
      return token.value;
    },
    invalidateToken(value) {
      if (token?.value === value) token = undefined;
    },
  };
}
