/**
 * Every stored query and outbox entry carries this number; one without it has version 1. Increase
 * it in a release that changes a stored shape: caches are then dropped, and the rest is migrated.
 */
export const STORE_VERSION = 2;
