// Generated from server/openapi.json by `npm run generate`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answer 200 when the database answers. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Health"];
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/backup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete the cloud copy and the replaced backups, whatever the subscription status. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description `invalid_token`: The bearer token is missing, invalid, revoked or expired. `session_replaced`: This session was revoked when another session claimed the backup. */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_token" | "session_replaced";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return the account and its subscription. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Account"];
                    };
                };
                /** @description `invalid_token`: The bearer token is missing, invalid, revoked or expired. `session_replaced`: This session was revoked when another session claimed the backup. */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_token" | "session_replaced";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /** Delete the account and all its data, whatever its subscription status. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description `invalid_token`: The bearer token is missing, invalid, revoked or expired. `session_replaced`: This session was revoked when another session claimed the backup. */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_token" | "session_replaced";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/holidays": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a country's public holidays in date order. A year with no data has none. */
        get: {
            parameters: {
                query: {
                    country: string;
                    year: number;
                    language?: string | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Holiday"][];
                    };
                };
                /** @description `invalid_request`: A field is missing or invalid; message names it. */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_request";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a sign-in code for a session token. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["CodeVerification"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SessionToken"];
                    };
                };
                /** @description `malformed_request`: The request body is incomplete or is not valid UTF-8 JSON. */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "malformed_request";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_code`: code is wrong, used or expired. `too_many_attempts`: code is void after 5 wrong attempts. Request a new code. */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_code" | "too_many_attempts";
                            message: string;
                        };
                    };
                };
                /** @description `payload_too_large`: The request body exceeds 8 MiB of JSON or 10 MiB of photo data. */
                413: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "payload_too_large";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_request`: A field is missing or invalid; message names it. */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_request";
                            message: string;
                        };
                    };
                };
                /** @description `rate_limited`: The rate limit is reached. Retry after Retry-After seconds. */
                429: {
                    headers: {
                        "Retry-After"?: number;
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "rate_limited";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke this session. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description `invalid_token`: The bearer token is missing, invalid, revoked or expired. `session_replaced`: This session was revoked when another session claimed the backup. */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_token" | "session_replaced";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/backup/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return up to 500 records or 8 MiB after `since`, tombstones included, in sequence order. */
        get: {
            parameters: {
                query?: {
                    since?: number;
                    backupId?: string | null;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ItemPage"];
                    };
                };
                /** @description `invalid_token`: The bearer token is missing, invalid, revoked or expired. `session_replaced`: This session was revoked when another session claimed the backup. */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_token" | "session_replaced";
                            message: string;
                        };
                    };
                };
                /** @description `subscription_required`: The subscription status does not permit this request. */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "subscription_required";
                            message: string;
                        };
                    };
                };
                /** @description `backup_not_found`: The account has no such backup. */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "backup_not_found";
                            message: string;
                        };
                    };
                };
                /** @description `backup_diverged`: The backup id, the cursor or a revision conflicts with the server's. */
                409: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "backup_diverged";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_request`: A field is missing or invalid; message names it. */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_request";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        put?: never;
        /**
         * Store up to 500 records in one transaction.
         * @description Records listed in `rejectedItems` are skipped and the rest are stored. An error stores nothing.
         *     An empty batch updates only `pendingChangeCount`.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    "x-backup-id"?: string | null;
                    "x-backup-cursor"?: number;
                };
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["ItemBatch"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["BatchResult"];
                    };
                };
                /** @description `malformed_request`: The request body is incomplete or is not valid UTF-8 JSON. */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "malformed_request";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_token`: The bearer token is missing, invalid, revoked or expired. `session_replaced`: This session was revoked when another session claimed the backup. */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_token" | "session_replaced";
                            message: string;
                        };
                    };
                };
                /** @description `subscription_required`: The subscription status does not permit this request. */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "subscription_required";
                            message: string;
                        };
                    };
                };
                /** @description `backup_diverged`: The backup id, the cursor or a revision conflicts with the server's. `not_backup_writer`: This session is not the writer of the current backup. */
                409: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "backup_diverged" | "not_backup_writer";
                            message: string;
                        };
                    };
                };
                /** @description `payload_too_large`: The request body exceeds 8 MiB of JSON or 10 MiB of photo data. `quota_exceeded`: The upload would exceed the account's storage quota. */
                413: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "payload_too_large" | "quota_exceeded";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_request`: A field is missing or invalid; message names it. */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_request";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/backup/claim": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Make this session the writer and revoke the account's other sessions.
         * @description `continue` works during the restore window, and answers `backup_diverged` unless `cursor` is
         *     the backup's latest. `replace` needs status `active` or `grace`. Both are safe to retry.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["Claim"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["BackupPosition"];
                    };
                };
                /** @description `malformed_request`: The request body is incomplete or is not valid UTF-8 JSON. */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "malformed_request";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_token`: The bearer token is missing, invalid, revoked or expired. `session_replaced`: This session was revoked when another session claimed the backup. */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_token" | "session_replaced";
                            message: string;
                        };
                    };
                };
                /** @description `subscription_required`: The subscription status does not permit this request. */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "subscription_required";
                            message: string;
                        };
                    };
                };
                /** @description `backup_not_found`: The account has no such backup. */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "backup_not_found";
                            message: string;
                        };
                    };
                };
                /** @description `backup_diverged`: The backup id, the cursor or a revision conflicts with the server's. */
                409: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "backup_diverged";
                            message: string;
                        };
                    };
                };
                /** @description `payload_too_large`: The request body exceeds 8 MiB of JSON or 10 MiB of photo data. */
                413: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "payload_too_large";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_request`: A field is missing or invalid; message names it. */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_request";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/backup/snapshot": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Describe the current backup and the replaced backups that can still be restored. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Snapshot"];
                    };
                };
                /** @description `invalid_token`: The bearer token is missing, invalid, revoked or expired. `session_replaced`: This session was revoked when another session claimed the backup. */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_token" | "session_replaced";
                            message: string;
                        };
                    };
                };
                /** @description `subscription_required`: The subscription status does not permit this request. */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "subscription_required";
                            message: string;
                        };
                    };
                };
                /** @description `backup_not_found`: The account has no such backup. */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "backup_not_found";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email a six-digit sign-in code, whether or not the account exists. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["CodeRequest"];
                };
            };
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description `malformed_request`: The request body is incomplete or is not valid UTF-8 JSON. */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "malformed_request";
                            message: string;
                        };
                    };
                };
                /** @description `payload_too_large`: The request body exceeds 8 MiB of JSON or 10 MiB of photo data. */
                413: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "payload_too_large";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_request`: A field is missing or invalid; message names it. */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_request";
                            message: string;
                        };
                    };
                };
                /** @description `rate_limited`: The rate limit is reached. Retry after Retry-After seconds. */
                429: {
                    headers: {
                        "Retry-After"?: number;
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "rate_limited";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. `mail_unavailable`: The SMTP server did not accept the message. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable" | "mail_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/backup/items/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Store one record. A revision equal to the stored one is ignored. */
        put: {
            parameters: {
                query?: never;
                header?: {
                    "x-backup-id"?: string | null;
                    "x-backup-cursor"?: number;
                };
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["ItemContent"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["BackupPosition"];
                    };
                };
                /** @description `malformed_request`: The request body is incomplete or is not valid UTF-8 JSON. */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "malformed_request";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_token`: The bearer token is missing, invalid, revoked or expired. `session_replaced`: This session was revoked when another session claimed the backup. */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_token" | "session_replaced";
                            message: string;
                        };
                    };
                };
                /** @description `subscription_required`: The subscription status does not permit this request. */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "subscription_required";
                            message: string;
                        };
                    };
                };
                /** @description `backup_diverged`: The backup id, the cursor or a revision conflicts with the server's. `not_backup_writer`: This session is not the writer of the current backup. */
                409: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "backup_diverged" | "not_backup_writer";
                            message: string;
                        };
                    };
                };
                /** @description `payload_too_large`: The request body exceeds 8 MiB of JSON or 10 MiB of photo data. `quota_exceeded`: The upload would exceed the account's storage quota. `record_too_large`: data exceeds 4 MiB. */
                413: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "payload_too_large" | "quota_exceeded" | "record_too_large";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_request`: A field is missing or invalid; message names it. `photo_missing`: data.remoteKey names a photo file that is not stored. */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_request" | "photo_missing";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscription/receipts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify a store receipt and return the resulting subscription.
         * @description A receipt never shortens a period that another purchase or a grant paid for. A purchase
         *     belongs to the last account that submitted it.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["ReceiptSubmission"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SubscriptionState"];
                    };
                };
                /** @description `malformed_request`: The request body is incomplete or is not valid UTF-8 JSON. */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "malformed_request";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_token`: The bearer token is missing, invalid, revoked or expired. `session_replaced`: This session was revoked when another session claimed the backup. */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_token" | "session_replaced";
                            message: string;
                        };
                    };
                };
                /** @description `payload_too_large`: The request body exceeds 8 MiB of JSON or 10 MiB of photo data. */
                413: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "payload_too_large";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_receipt`: receipt is not valid for store. `invalid_request`: A field is missing or invalid; message names it. */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_receipt" | "invalid_request";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. `store_unavailable`: The store could not be reached to verify receipt. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable" | "store_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/backup/photos/{remoteKey}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Return a photo file. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    remoteKey: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "image/jpeg": string;
                    };
                };
                /** @description `invalid_token`: The bearer token is missing, invalid, revoked or expired. `session_replaced`: This session was revoked when another session claimed the backup. */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_token" | "session_replaced";
                            message: string;
                        };
                    };
                };
                /** @description `subscription_required`: The subscription status does not permit this request. */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "subscription_required";
                            message: string;
                        };
                    };
                };
                /** @description `photo_not_found`: The account has no photo file with this remoteKey. */
                404: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "photo_not_found";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_request`: A field is missing or invalid; message names it. */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_request";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        /** Store a photo file. Upload it before the record that names it. */
        put: {
            parameters: {
                query?: never;
                header?: {
                    "x-backup-id"?: string | null;
                    "x-backup-cursor"?: number;
                };
                path: {
                    remoteKey: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "image/jpeg": string;
                };
            };
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description `malformed_request`: The request body is incomplete or is not valid UTF-8 JSON. */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "malformed_request";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_token`: The bearer token is missing, invalid, revoked or expired. `session_replaced`: This session was revoked when another session claimed the backup. */
                401: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_token" | "session_replaced";
                            message: string;
                        };
                    };
                };
                /** @description `subscription_required`: The subscription status does not permit this request. */
                402: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "subscription_required";
                            message: string;
                        };
                    };
                };
                /** @description `backup_diverged`: The backup id, the cursor or a revision conflicts with the server's. `not_backup_writer`: This session is not the writer of the current backup. */
                409: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "backup_diverged" | "not_backup_writer";
                            message: string;
                        };
                    };
                };
                /** @description `payload_too_large`: The request body exceeds 8 MiB of JSON or 10 MiB of photo data. `quota_exceeded`: The upload would exceed the account's storage quota. */
                413: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "payload_too_large" | "quota_exceeded";
                            message: string;
                        };
                    };
                };
                /** @description `invalid_request`: A field is missing or invalid; message names it. `photo_hash_mismatch`: remoteKey is not the SHA-256 of the request body. */
                422: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "invalid_request" | "photo_hash_mismatch";
                            message: string;
                        };
                    };
                };
                /** @description `database_unavailable`: The database is unavailable. `storage_unavailable`: The photo file could not be written. */
                503: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            code: "database_unavailable" | "storage_unavailable";
                            message: string;
                        };
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /** SubscriptionState */
        "Account.SubscriptionState": {
            /**
             * Status
             * @enum {string}
             */
            status: "none" | "active" | "grace" | "expired";
            /**
             * Expiresat
             * @description The end of the paid period.
             */
            expiresAt: string | null;
            /**
             * Graceendsat
             * @description The end of the store's grace period.
             */
            graceEndsAt: string | null;
            /**
             * Restoreendsat
             * @description 30 days after the status becomes `expired`. Reads answer 402 from then on.
             */
            restoreEndsAt: string | null;
        };
        /** Account */
        Account: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            subscription: components["schemas"]["Account.SubscriptionState"];
        };
        /** Holiday */
        Holiday: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Name */
            name: string;
        };
        /** SessionToken */
        SessionToken: {
            /** Token */
            token: string;
        };
        /** CodeVerification */
        CodeVerification: {
            /** Email */
            email: string;
            /** Code */
            code: string;
            /**
             * Devicename
             * @default null
             */
            deviceName?: string | null;
        };
        /** RejectedItem */
        "BatchResult.RejectedItem": {
            /** Id */
            id: string;
            /**
             * Code
             * @enum {string}
             */
            code: "photo_missing" | "record_too_large";
        };
        /** BatchResult */
        BatchResult: {
            /**
             * Backupid
             * Format: uuid
             */
            backupId: string;
            /** Cursor */
            cursor: number;
            /** Rejecteditems */
            rejectedItems: components["schemas"]["BatchResult.RejectedItem"][];
        };
        /** Item */
        "ItemBatch.Item": {
            /**
             * Type
             * @enum {string}
             */
            type: "entry" | "drawing" | "photo" | "note" | "folder" | "reminder" | "childProfile" | "settings";
            /** Revision */
            revision: number;
            /** Schemaversion */
            schemaVersion: number;
            /**
             * Data
             * @description Null is the tombstone of a purged record.
             */
            data: {
                [key: string]: unknown;
            } | null;
            /**
             * Id
             * @description A UUID, or `settings` for the settings record.
             */
            id: string;
        };
        /** ItemBatch */
        ItemBatch: {
            /** Items */
            items: components["schemas"]["ItemBatch.Item"][];
            /**
             * Pendingchangecount
             * @description How many changes stay in the outbox after this batch.
             */
            pendingChangeCount: number;
        };
        /** Item */
        "ItemPage.Item": {
            /**
             * Type
             * @enum {string}
             */
            type: "entry" | "drawing" | "photo" | "note" | "folder" | "reminder" | "childProfile" | "settings";
            /** Revision */
            revision: number;
            /** Schemaversion */
            schemaVersion: number;
            /**
             * Data
             * @description Null is the tombstone of a purged record.
             */
            data: {
                [key: string]: unknown;
            } | null;
            /**
             * Id
             * @description A UUID, or `settings` for the settings record.
             */
            id: string;
        };
        /** ItemPage */
        ItemPage: {
            /** Items */
            items: components["schemas"]["ItemPage.Item"][];
            /** Cursor */
            cursor: number;
            /** Hasmore */
            hasMore: boolean;
        };
        /** BackupPosition */
        BackupPosition: {
            /**
             * Backupid
             * Format: uuid
             */
            backupId: string;
            /** Cursor */
            cursor: number;
        };
        /** Claim */
        Claim: {
            /**
             * Mode
             * @enum {string}
             */
            mode: "continue" | "replace";
            /**
             * Backupid
             * @description Required for `continue`.
             * @default null
             */
            backupId?: string | null;
            /**
             * Cursor
             * @description Required for `continue`.
             * @default null
             */
            cursor?: number | null;
        };
        /**
         * RecordCounts
         * @description Records that are neither purged nor in the trash.
         */
        "Snapshot.RecordCounts": {
            /** Entries */
            entries: number;
            /** Notes */
            notes: number;
            /** Photos */
            photos: number;
            /** Folders */
            folders: number;
        };
        /** ReplacedBackup */
        "Snapshot.ReplacedBackup": {
            /**
             * Backupid
             * Format: uuid
             */
            backupId: string;
            /** Cursor */
            cursor: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Devicename */
            deviceName: string | null;
            recordCounts: components["schemas"]["Snapshot.RecordCounts"];
            /** Pendingchangecount */
            pendingChangeCount: number;
            /**
             * Replacedat
             * Format: date-time
             */
            replacedAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** Snapshot */
        Snapshot: {
            /**
             * Backupid
             * Format: uuid
             */
            backupId: string;
            /** Cursor */
            cursor: number;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Devicename */
            deviceName: string | null;
            recordCounts: components["schemas"]["Snapshot.RecordCounts"];
            /** Pendingchangecount */
            pendingChangeCount: number;
            /** Iswriter */
            isWriter: boolean;
            /**
             * Replacedbackups
             * @description Most recently replaced first.
             */
            replacedBackups: components["schemas"]["Snapshot.ReplacedBackup"][];
        };
        /** CodeRequest */
        CodeRequest: {
            /** Email */
            email: string;
            /**
             * Language
             * @description Defaults to `ja`.
             * @default null
             */
            language?: ("ja" | "en") | null;
        };
        /** ItemContent */
        ItemContent: {
            /**
             * Type
             * @enum {string}
             */
            type: "entry" | "drawing" | "photo" | "note" | "folder" | "reminder" | "childProfile" | "settings";
            /** Revision */
            revision: number;
            /** Schemaversion */
            schemaVersion: number;
            /**
             * Data
             * @description Null is the tombstone of a purged record.
             */
            data: {
                [key: string]: unknown;
            } | null;
        };
        /** SubscriptionState */
        SubscriptionState: {
            /**
             * Status
             * @enum {string}
             */
            status: "none" | "active" | "grace" | "expired";
            /**
             * Expiresat
             * @description The end of the paid period.
             */
            expiresAt: string | null;
            /**
             * Graceendsat
             * @description The end of the store's grace period.
             */
            graceEndsAt: string | null;
            /**
             * Restoreendsat
             * @description 30 days after the status becomes `expired`. Reads answer 402 from then on.
             */
            restoreEndsAt: string | null;
        };
        /** ReceiptSubmission */
        ReceiptSubmission: {
            /** Store */
            store: string;
            /** Receipt */
            receipt: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
