import { ANONYMOUS } from "@/api/client";
import { type AppError, convertToAppError } from "@/api/errors";
import { endAuthSession, refreshTokens } from "@/api/generated/api";
import type { SessionTokens } from "@/api/generated/api.schemas";

interface TokenCallbacks {
  saveTokens: (tokens: SessionTokens) => Promise<void>;
  /** With its key, a refresh keeps the phone trusted. */
  loadPhoneKey?: () => Promise<string | null>;
  onRefreshRejected: (error: AppError) => void;
}

/** Holds one user's tokens and refreshes them, at most once at a time. */
export class TokenManager {
  private pendingRefresh: Promise<void> | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(
    private tokens: SessionTokens,
    private readonly callbacks: TokenCallbacks,
  ) {}

  get accessToken(): string {
    return this.tokens.accessToken;
  }

  subscribeToRefresh(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Runs `send` with the access token. After a 401 it refreshes once and runs `send` again. */
  async authorizeRequest<T>(send: (accessToken: string) => Promise<T>): Promise<T> {
    const usedToken = this.accessToken;
    try {
      return await send(usedToken);
    } catch (error) {
      if (convertToAppError(error).status !== 401) throw error;
      if (usedToken === this.accessToken) await this.refreshTokens();
      return send(this.accessToken);
    }
  }

  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.rotateTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  async waitForRefresh(): Promise<void> {
    await this.pendingRefresh?.catch(() => undefined);
  }

  /** Switches to the tokens of a new sign-in and revokes the previous ones. */
  async replaceTokens(tokens: SessionTokens): Promise<void> {
    await this.callbacks.saveTokens(tokens);
    this.revokeTokens();
    this.tokens = tokens;
  }

  revokeTokens(): void {
    // Without a connection the tokens are only erased from the phone, and expire on the server.
    endAuthSession({ refreshToken: this.tokens.refreshToken }, ANONYMOUS).catch(() => undefined);
  }

  private async rotateTokens(): Promise<void> {
    const usedTokens = this.tokens;
    try {
      const phoneKey = await this.callbacks.loadPhoneKey?.();
      const tokens = await refreshTokens(
        { refreshToken: usedTokens.refreshToken, phoneKey },
        ANONYMOUS,
      );
      if (usedTokens !== this.tokens) return;
      await this.callbacks.saveTokens(tokens);
      this.tokens = tokens;
      this.listeners.forEach((listener) => listener());
    } catch (cause) {
      if (usedTokens !== this.tokens) return;
      const error = convertToAppError(cause);
      if (error.code === "invalid_token" || error.code === "account_deactivated") {
        this.callbacks.onRefreshRejected(error);
      }
      throw error;
    }
  }
}
