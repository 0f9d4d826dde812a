export interface paths {
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the account of the signed-in user */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Account"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /** Delete the account and all of its rows */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        /** Update the handle, the display name or settings */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["AccountUpdate"];
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Account"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/auth/code/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a one-time sign-in code by e-mail */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["CodeRequest"];
                };
            };
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/auth/code/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with a code, creating the account when there is none */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["CodeSignIn"];
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with a password */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["PasswordSignIn"];
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
        /** End the current session */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set or replace the password */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["PasswordChange"];
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Account"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/me/avatar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace the avatar with a JPEG, PNG, WebP or GIF image */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "multipart/form-data": {
                        /**
                         * Format: binary
                         * @description At most 10485760 bytes.
                         */
                        file: string;
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Account"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        /** Remove the avatar */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Account"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/avatars/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the image that an `avatarUrl` refers to */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "image/jpeg": string;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the users that the user has blocked, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["UserSummaryPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/blocks/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Block a user, which ends both follows and hides each from the other */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        /** Unblock a user */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookmarks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Bookmark an item, or return the user's existing bookmark of it */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["BookmarkCreate"];
                };
            };
            responses: {
                /** @description Success */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Bookmark"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/bookmarks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a bookmark unless it has a later update */
        delete: {
            parameters: {
                query?: {
                    /** @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time. */
                    updatedAt?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/catalog": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a manual item, or return the item that it matches */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["CatalogItemCreate"];
                };
            };
            responses: {
                /** @description Success */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CatalogItem"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/catalog/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search items by title and artist */
        get: {
            parameters: {
                query: {
                    q: string;
                    kind?: components["schemas"]["ItemKind"];
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CatalogItemPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/catalog/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an item with the friends' average and its album, tracks or releases */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CatalogItemDetail"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        /** Correct a manual item that only its creator uses */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["CatalogItemUpdate"];
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CatalogItem"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/catalog/{id}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the followees' logs of an item that have a review or their latest rating, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ReviewPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/logs/{id}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the comments on a log, oldest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CommentPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /** Comment on a log */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["CommentCreate"];
                };
            };
            responses: {
                /** @description Success */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Comment"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/concerts/{id}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the comments on a concert, oldest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CommentPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /** Comment on a concert */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["CommentCreate"];
                };
            };
            responses: {
                /** @description Success */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Comment"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/lists/{id}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the comments on a list, oldest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CommentPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /** Comment on a list */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["CommentCreate"];
                };
            };
            responses: {
                /** @description Success */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Comment"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/comments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a comment by the user or on the user's post */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/compare/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Compare the user's ratings with another user's visible ratings */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Comparison"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/compare/{userId}/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the items that both users rated, highest ratings first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["RatingPairPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/concerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's concerts, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ConcertPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /** Create a concert */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["ConcertCreate"];
                };
            };
            responses: {
                /** @description Success */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Concert"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/concerts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a concert with its author */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ConcertDetail"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        /** Update a concert and return the winning version */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["ConcertUpdate"];
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Concert"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        /** Delete a concert unless it has a later update */
        delete: {
            parameters: {
                query?: {
                    /** @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time. */
                    updatedAt?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contacts/match": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** List the discoverable users that have one of the phone hashes */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["ContactMatchRequest"];
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["RelatedUserPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/users/{id}/diary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a user's visible logs and concerts, latest date first and undated last */
        get: {
            parameters: {
                query?: {
                    /** @description `log` selects albums, songs and artists. */
                    kind?: "album" | "song" | "artist" | "log" | "concert";
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["DiaryPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/exports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create short-lived links to the user's data */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ExportLinks"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/exports/{format}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download an export with a link from POST /exports */
        get: {
            parameters: {
                query: {
                    userId: string;
                    expiresAt: string;
                    signature: string;
                };
                header?: never;
                path: {
                    format: "csv" | "json";
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/octet-stream": string;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the logs, concerts and lists of followees, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["FeedPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/trending": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the 10 items that followees logged most in the last 7 days */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["TrendingPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/follow/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Follow a user */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        /** Unfollow a user */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the API can reach its database */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/imports/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Describe what importing a file would add, without writing */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "multipart/form-data": {
                        /**
                         * Format: binary
                         * @description At most 104857600 bytes.
                         */
                        file: string;
                        /**
                         * @description ImportOptions as JSON.
                         * @default {}
                         */
                        options?: string;
                    };
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ImportPreview"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's imports that can be undone, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ImportPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /** Import a file of listens or concerts, or an Earmark export */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "multipart/form-data": {
                        /**
                         * Format: binary
                         * @description At most 104857600 bytes.
                         */
                        file: string;
                        /**
                         * @description ImportOptions as JSON.
                         * @default {}
                         */
                        options?: string;
                    };
                };
            };
            responses: {
                /** @description Success */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ImportResult"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/imports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Undo an import, keeping the rows that were edited since */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ImportUndo"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/logs/{id}/like": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Like a log */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Engagement"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        /** Remove the user's like from a log */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Engagement"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/logs/{id}/likes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the users who like a log, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["RelatedUserPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/concerts/{id}/like": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Like a concert */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Engagement"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        /** Remove the user's like from a concert */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Engagement"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/concerts/{id}/likes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the users who like a concert, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["RelatedUserPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/lists/{id}/like": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Like a list */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Engagement"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        /** Remove the user's like from a list */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Engagement"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lists/{id}/likes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the users who like a list, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["RelatedUserPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/lists": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's lists, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ListPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /** Create a list */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["ListCreate"];
                };
            };
            responses: {
                /** @description Success */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["List"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/lists/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a list with its author */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ListDetail"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        /** Update a list and return the winning version */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["ListUpdate"];
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["List"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        /** Delete a list unless it has a later update */
        delete: {
            parameters: {
                query?: {
                    /** @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time. */
                    updatedAt?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lists/{id}/entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add an entry to a list */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["ListEntryCreate"];
                };
            };
            responses: {
                /** @description Success */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ListEntry"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/lists/{id}/entries/{entryId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update the note of an entry and return the winning version */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    entryId: string;
                };
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["ListEntryUpdate"];
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ListEntry"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        /** Delete an entry unless it has a later update */
        delete: {
            parameters: {
                query?: {
                    /** @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time. */
                    updatedAt?: string;
                };
                header?: never;
                path: {
                    id: string;
                    entryId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lists/by-slug/{slug}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the list of a share link */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    slug: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ListDetail"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/lists/{id}/recipients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the followers to whom the user's own list can be sent; none for a private list */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ShareRecipientPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/lists/{id}/shares/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Send the user's own list to a follower, who is notified once */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/shared-lists": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the lists that were sent to the user, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SharedListPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/lists/{id}/order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Reorder the entries and return the list in the winning order */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["ListOrder"];
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["List"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/logs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's logs, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["LogPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /** Create a log */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["LogCreate"];
                };
            };
            responses: {
                /** @description Success */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Log"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/logs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a log with its author */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["LogDetail"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        /** Update a log and return the winning version */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["LogUpdate"];
                };
            };
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Log"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        /** Delete a log unless it has a later update */
        delete: {
            parameters: {
                query?: {
                    /** @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time. */
                    updatedAt?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List notifications, newest first, with the unread count */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["NotificationPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/notifications/new": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Poll for the unread count and the unread notifications after a cursor */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["NewNotifications"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark notifications as read */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["NotificationsRead"];
                };
            };
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Register an installation as the user's device */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["DeviceRegistration"];
                };
            };
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/.well-known/apple-app-site-association": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the association file for iOS Universal Links */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            [key: string]: unknown;
                        };
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/.well-known/assetlinks.json": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the association file for Android App Links */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            [key: string]: unknown;
                        }[];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/s/list/{slug}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the page that a browser shows for a link to a list */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    slug: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/s/log/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the page that a browser shows for a link to a log */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/s/concert/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the page that a browser shows for a link to a concert */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/s/user/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the page that a browser shows for a link to a user */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/terms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the page "Terms of use" */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/privacy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the page "Privacy" */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/account-deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the page "Delete your account" */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report a post, comment, profile, venue or manual item to the operator */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["ReportCreate"];
                };
            };
            responses: {
                /** @description Success */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the changes to the user's own rows after a cursor */
        get: {
            parameters: {
                query?: {
                    /** @description A cursor that is ahead of the database, as after a restore from a backup, is refused with `unknown_cursor`. */
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SyncPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search other users by handle and display name, in one page */
        get: {
            parameters: {
                query: {
                    q: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["RelatedUserPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/users/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the users that the user's followees follow, in one page */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SuggestedUserPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a profile with its counts and the first rows of each section */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Profile"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/users/{id}/logs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a user's visible logs, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["LogPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/users/{id}/concerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a user's visible concerts, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ConcertPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/users/{id}/lists": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a user's visible lists, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ListPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/users/{id}/on-repeat": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the items whose latest visible log by a user is on repeat */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CatalogItemPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/users/{id}/followers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a user's followers, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["RelatedUserPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/users/{id}/following": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a user's followees, newest first */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["RelatedUserPage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/venues": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search venues by name and city */
        get: {
            parameters: {
                query: {
                    q: string;
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["VenuePage"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /** Create a venue, or return the venue that it matches */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: {
                content: {
                    "application/json": components["schemas"]["VenueCreate"];
                };
            };
            responses: {
                /** @description Success */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Venue"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
    "/venues/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a venue with the friends' average and the user's average and concerts */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["VenueDetail"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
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
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Account: {
            /** Format: uuid */
            id: string;
            email: string;
            handle: string | null;
            displayName: string | null;
            avatarUrl: string | null;
            defaultVisibility: components["schemas"]["Visibility"];
            discoverableByPhone: boolean;
            notifyOnFollow: boolean;
            notifyOnListShare: boolean;
            notifyOnLike: boolean;
            notifyOnComment: boolean;
            hasPassword: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        Visibility: "public" | "followers" | "private";
        /** @description With `followers_only`, `owner` is the user to follow. */
        Problem: {
            title: string;
            status: number;
            /** @enum {string} */
            code: "malformed_request" | "authentication_required" | "invalid_code" | "invalid_credentials" | "account_suspended" | "followers_only" | "handle_required" | "not_owner" | "private_content" | "reauthentication_failed" | "not_found" | "duplicate_entry" | "duplicate_item" | "handle_taken" | "item_in_use" | "unknown_cursor" | "entry_deleted" | "link_expired" | "row_deleted" | "payload_too_large" | "too_many_columns" | "too_many_rows" | "empty_file" | "invalid_backup" | "malformed_csv" | "missing_header" | "not_utf8" | "options_required" | "spreadsheet_file" | "unsupported_file" | "unsupported_version" | "zip_file" | "common_password" | "foreign_entry" | "future_date" | "ineligible_recipient" | "invalid_image" | "list_full" | "unknown_reference" | "validation_failed" | "wrong_kind" | "rate_limited" | "internal_error" | "database_unavailable" | "mail_unavailable";
            detail: string;
            errors: {
                field: string;
                message: string;
            }[];
            /**
             * Format: uuid
             * @description With `duplicate_entry`, the id of the entry that has the ref.
             */
            existingId?: string;
            /** @description With `malformed_csv`, the row that cannot be read. */
            rowNumber?: number;
            owner?: components["schemas"]["UserSummary"];
        };
        UserSummary: {
            /** Format: uuid */
            id: string;
            handle: string;
            displayName: string;
            avatarUrl: string | null;
        };
        /** @description `discoverableByPhone: true` and `phoneHash` are sent together. `discoverableByPhone: false` erases the stored hash. */
        AccountUpdate: {
            handle?: string;
            displayName?: string;
            defaultVisibility?: components["schemas"]["Visibility"];
            discoverableByPhone?: boolean;
            notifyOnFollow?: boolean;
            notifyOnListShare?: boolean;
            notifyOnLike?: boolean;
            notifyOnComment?: boolean;
            /** @description The SHA-256 of an E.164 number, with its plus sign, in lower-case hexadecimal. */
            phoneHash?: string;
        };
        CodeRequest: {
            /** Format: email */
            email: string;
        };
        Session: {
            token: string;
            user: components["schemas"]["Account"];
        };
        CodeSignIn: {
            /** Format: email */
            email: string;
            code: string;
        };
        PasswordSignIn: {
            /** Format: email */
            email: string;
            password: string;
        };
        PasswordChange: {
            password: string;
            currentPassword?: string;
            code?: string;
        };
        UserSummaryPage: {
            items: components["schemas"]["UserSummary"][];
            nextCursor: string | null;
        };
        /** @description Read through /sync. A log of the item that is not older than `updatedAt` deletes it. */
        Bookmark: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            /** Format: uuid */
            itemId: string;
            item: components["schemas"]["CatalogItem"];
            /** Format: uuid */
            fromUserId: string | null;
            fromUser: components["schemas"]["UserSummary"] | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        CatalogItem: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["ItemKind"];
            /** @enum {string} */
            source: "discogs" | "genius" | "manual";
            sourceId: string;
            title: string;
            artistName: string | null;
            /** @description Distinguishes artists that have the same name. */
            disambiguation: string | null;
            year: number | null;
            artUrl: string | null;
            /** Format: uuid */
            artistId: string | null;
            /** Format: uuid */
            albumId: string | null;
            /** Format: date-time */
            cachedAt: string;
        };
        /** @enum {string} */
        ItemKind: "album" | "song" | "artist";
        BookmarkCreate: {
            /**
             * Format: uuid
             * @description A client-generated id, which makes the request idempotent.
             */
            id?: string;
            /**
             * Format: date-time
             * @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time.
             */
            updatedAt?: string;
            /** Format: uuid */
            itemId: string;
            /**
             * Format: uuid
             * @description The friend whose post showed the item. Ignored when that user is deleted or blocked.
             */
            fromUserId?: string | null;
        };
        CatalogItemCreate: {
            /**
             * Format: uuid
             * @description A client-generated id, which makes the request idempotent.
             */
            id?: string;
            kind: components["schemas"]["ItemKind"];
            title: string;
            artistName?: string | null;
            year?: number | null;
        };
        CatalogItemPage: {
            items: components["schemas"]["CatalogItem"][];
            nextCursor: string | null;
        };
        CatalogItemDetail: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["ItemKind"];
            /** @enum {string} */
            source: "discogs" | "genius" | "manual";
            sourceId: string;
            title: string;
            artistName: string | null;
            /** @description Distinguishes artists that have the same name. */
            disambiguation: string | null;
            year: number | null;
            artUrl: string | null;
            /** Format: uuid */
            artistId: string | null;
            /** Format: uuid */
            albumId: string | null;
            /** Format: date-time */
            cachedAt: string;
            /** @description The unrounded mean of each followee's latest visible rating. */
            friendsAverageRating: number | null;
            friendsRatingCount: number;
            /** @description Returned only to the user who added the item. */
            isCorrectable?: boolean;
            album: components["schemas"]["CatalogItem"] | null;
            tracks: components["schemas"]["Track"][];
            /** @description An artist's albums, newest first, then their most popular songs. */
            releases: components["schemas"]["CatalogItem"][];
        };
        Track: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["ItemKind"];
            /** @enum {string} */
            source: "discogs" | "genius" | "manual";
            sourceId: string;
            title: string;
            artistName: string | null;
            /** @description Distinguishes artists that have the same name. */
            disambiguation: string | null;
            year: number | null;
            artUrl: string | null;
            /** Format: uuid */
            artistId: string | null;
            /** Format: uuid */
            albumId: string | null;
            /** Format: date-time */
            cachedAt: string;
            /** @description As printed on the release, such as A1. Null when unknown. */
            position: string | null;
        };
        /** @description An omitted `artistName` or `year` becomes null. */
        CatalogItemUpdate: {
            title: string;
            artistName?: string | null;
            year?: number | null;
        };
        ReviewPage: {
            items: components["schemas"]["Review"][];
            nextCursor: string | null;
        };
        Review: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            /** Format: uuid */
            itemId: string;
            item: components["schemas"]["CatalogItem"];
            /** Format: date */
            listenedOn: string | null;
            rating: number | null;
            review: string | null;
            onRepeat: boolean;
            visibility: components["schemas"]["Visibility"];
            isImported: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            user: components["schemas"]["UserSummary"];
        };
        CommentPage: {
            items: components["schemas"]["Comment"][];
            nextCursor: string | null;
        };
        Comment: {
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description The id of the log, concert or list.
             */
            postId: string;
            user: components["schemas"]["UserSummary"];
            text: string;
            /** @description The viewer wrote the comment or owns the post. */
            canDelete: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        CommentCreate: {
            /**
             * Format: uuid
             * @description A client-generated id, which makes the request idempotent.
             */
            id?: string;
            text: string;
        };
        /** @description `commonItems` is the first page of /compare/{userId}/items. */
        Comparison: {
            user: components["schemas"]["RelatedUser"];
            /** @description A percentage. Null when `commonCount` is less than 3. */
            tasteMatch: number | null;
            /** @description The number of items that both rated. */
            commonCount: number;
            /** @description Up to 5 items with different ratings, largest difference first. */
            disagreements: components["schemas"]["RatingPair"][];
            /** @description Up to 10 items that both rated 9 or 10. */
            commonFavorites: components["schemas"]["RatingPair"][];
            /** @description Up to 10 items that `user` rated 9 or 10 and the viewer has not logged. */
            recommendations: components["schemas"]["Recommendation"][];
            commonItems: components["schemas"]["RatingPairPage"];
        };
        RelatedUser: {
            /** Format: uuid */
            id: string;
            handle: string;
            displayName: string;
            avatarUrl: string | null;
            /** @description The viewer follows this user. */
            isFollowing: boolean;
            /** @description This user follows the viewer. */
            followsViewer: boolean;
        };
        RatingPair: {
            item: components["schemas"]["CatalogItem"];
            otherRating: number;
            viewerRating: number;
        };
        Recommendation: {
            item: components["schemas"]["CatalogItem"];
            otherRating: number;
        };
        RatingPairPage: {
            items: components["schemas"]["RatingPair"][];
            nextCursor: string | null;
        };
        ConcertPage: {
            items: components["schemas"]["Concert"][];
            nextCursor: string | null;
        };
        Concert: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            /** Format: uuid */
            headlinerItemId: string | null;
            headliner: components["schemas"]["CatalogItem"] | null;
            headlinerText: string | null;
            performers: string[];
            eventName: string | null;
            type: components["schemas"]["ConcertType"];
            /** Format: date */
            attendedOn: string;
            /** Format: uuid */
            venueId: string;
            venue: components["schemas"]["Venue"];
            experienceRating: number | null;
            venueRating: number | null;
            notes: string | null;
            visibility: components["schemas"]["Visibility"];
            isImported: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        /** @enum {string} */
        ConcertType: "concert" | "festival" | "other";
        Venue: {
            /** Format: uuid */
            id: string;
            name: string;
            city: string;
            /** Format: date-time */
            createdAt: string;
        };
        /** @description Requires `headlinerItemId` (an artist) or `headlinerText`. A festival may have only `eventName`. */
        ConcertCreate: {
            /**
             * Format: uuid
             * @description A client-generated id, which makes the request idempotent.
             */
            id?: string;
            /**
             * Format: date-time
             * @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time.
             */
            updatedAt?: string;
            /** Format: uuid */
            headlinerItemId?: string | null;
            headlinerText?: string | null;
            performers?: string[];
            eventName?: string | null;
            type: components["schemas"]["ConcertType"];
            /** Format: date */
            attendedOn: string;
            /** Format: uuid */
            venueId: string;
            experienceRating: number;
            venueRating: number;
            notes?: string | null;
            visibility?: components["schemas"]["Visibility"];
            /**
             * @description Minutes east of UTC when the write was made.
             * @default 0
             */
            utcOffsetMinutes: number;
        };
        ConcertDetail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            /** Format: uuid */
            headlinerItemId: string | null;
            headliner: components["schemas"]["CatalogItem"] | null;
            headlinerText: string | null;
            performers: string[];
            eventName: string | null;
            type: components["schemas"]["ConcertType"];
            /** Format: date */
            attendedOn: string;
            /** Format: uuid */
            venueId: string;
            venue: components["schemas"]["Venue"];
            experienceRating: number | null;
            venueRating: number | null;
            notes: string | null;
            visibility: components["schemas"]["Visibility"];
            isImported: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            user: components["schemas"]["UserSummary"];
            likeCount: number;
            commentCount: number;
            isLiked: boolean;
        };
        /** @description Omitted fields keep their value. A rating may be null only in an imported concert. */
        ConcertUpdate: {
            /**
             * Format: date-time
             * @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time.
             */
            updatedAt?: string;
            /** Format: uuid */
            headlinerItemId?: string | null;
            headlinerText?: string | null;
            performers?: string[];
            eventName?: string | null;
            type?: components["schemas"]["ConcertType"];
            /** Format: date */
            attendedOn?: string;
            /** Format: uuid */
            venueId?: string;
            experienceRating?: number | null;
            venueRating?: number | null;
            notes?: string | null;
            visibility?: components["schemas"]["Visibility"];
            /**
             * @description Minutes east of UTC when the write was made.
             * @default 0
             */
            utcOffsetMinutes: number;
        };
        RelatedUserPage: {
            items: components["schemas"]["RelatedUser"][];
            nextCursor: string | null;
        };
        ContactMatchRequest: {
            hashes: string[];
        };
        DiaryPage: {
            items: components["schemas"]["DiaryEntry"][];
            nextCursor: string | null;
        };
        /** @description The field that `type` names is set, and the other is null. */
        DiaryEntry: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "log" | "concert";
            /** Format: date */
            date: string | null;
            log: components["schemas"]["Log"] | null;
            concert: components["schemas"]["Concert"] | null;
        };
        Log: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            /** Format: uuid */
            itemId: string;
            item: components["schemas"]["CatalogItem"];
            /** Format: date */
            listenedOn: string | null;
            rating: number | null;
            review: string | null;
            onRepeat: boolean;
            visibility: components["schemas"]["Visibility"];
            isImported: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        ExportLinks: {
            /** @description A zip archive of CSV files. */
            csvUrl: string;
            /** @description The file that POST /imports restores. */
            jsonUrl: string;
            /** Format: date-time */
            expiresAt: string;
        };
        FeedPage: {
            items: components["schemas"]["FeedCard"][];
            nextCursor: string | null;
        };
        /** @description The field that `type` names is set, and the other two are null. Reviews and notes are not shortened. */
        FeedCard: {
            /**
             * Format: uuid
             * @description The id of the log, concert or list.
             */
            id: string;
            type: components["schemas"]["PostType"];
            /**
             * Format: date-time
             * @description When the server received the post, or the latest change to the entries of a list.
             */
            postedAt: string;
            user: components["schemas"]["UserSummary"];
            likeCount: number;
            commentCount: number;
            isLiked: boolean;
            log: components["schemas"]["Log"] | null;
            concert: components["schemas"]["Concert"] | null;
            list: components["schemas"]["ListSummary"] | null;
        };
        /** @enum {string} */
        PostType: "log" | "concert" | "list";
        ListSummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            title: string;
            kind: components["schemas"]["ListKind"];
            visibility: components["schemas"]["Visibility"];
            shareSlug: string;
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description The latest write to the details, the order or an entry.
             */
            updatedAt: string;
            entryCount: number;
            coverEntries: components["schemas"]["ListEntry"][];
        };
        /** @enum {string} */
        ListKind: "album" | "song" | "artist" | "concert" | "venue";
        ListEntry: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            listId: string;
            /**
             * Format: uuid
             * @description Null, as are `note` and `concert`, for a concert that the viewer may not see.
             */
            refId: string | null;
            position: number;
            note: string | null;
            /** Format: date-time */
            updatedAt: string;
            item: components["schemas"]["CatalogItem"] | null;
            venue: components["schemas"]["Venue"] | null;
            concert: components["schemas"]["Concert"] | null;
        };
        TrendingPage: {
            items: components["schemas"]["TrendingItem"][];
            nextCursor: string | null;
        };
        TrendingItem: {
            item: components["schemas"]["CatalogItem"];
            logCount: number;
            /** @description The unrounded mean of each friend's latest rating. */
            averageRating: number | null;
            ratingCount: number;
            /** @description `ratingCount` is at least 2 and `averageRating` is at most 4. */
            isLowRated: boolean;
        };
        /** @description `options` has the values of the request and those that the file implies. */
        ImportPreview: {
            format: components["schemas"]["ImportFormat"];
            /** @description Whether the file states the visibility of its rows. `options.visibility` can then only restrict it. */
            hasVisibility: boolean;
            /** @description The row as a spreadsheet numbers it. Null in a JSON file. */
            headerRowNumber: number | null;
            columns: components["schemas"]["ImportColumn"][];
            /** @description The choices for a column. Empty when the mapping is fixed. */
            fields: components["schemas"]["ImportField"][];
            /** @description The required fields that no column has. */
            missingFields: components["schemas"]["ImportField"][];
            options: components["schemas"]["ImportOptions"];
            questions: components["schemas"]["ImportQuestion"][];
            /** @description Null until `missingFields` and `questions` are empty. */
            counts: components["schemas"]["ImportCounts"] | null;
            sampleRows: components["schemas"]["ImportSampleRow"][];
            /** @description The first 500 venues and items that the import would create. */
            catalogAdditions: components["schemas"]["ImportCatalogAddition"][];
            notices: components["schemas"]["ImportNotice"][];
        };
        /** @enum {string} */
        ImportFormat: "rate_your_music" | "album_of_the_year" | "concert_archives" | "earmark_logs" | "earmark_concerts" | "earmark_lists" | "earmark_bookmarks" | "earmark_json" | "spreadsheet";
        ImportColumn: {
            name: string;
            sampleValues: string[];
        };
        /** @enum {string} */
        ImportField: "title" | "artist" | "year" | "date" | "rating" | "review" | "album" | "headliner" | "performers" | "eventName" | "venue" | "city" | "venueRating" | "notes" | "status";
        /** @description `kind` and `mapping` apply only to the format `spreadsheet`. */
        ImportOptions: {
            /** @enum {string} */
            kind?: "album" | "song" | "artist" | "concert";
            /** @description The field of each column. Null ignores the column. */
            mapping?: (components["schemas"]["ImportField"] | null)[];
            ratingScale?: 5 | 10 | 20 | 100;
            /** @enum {string} */
            dateOrder?: "day_first" | "month_first" | "year_first";
            /** @description Whether a comma in a cell separates two performers. */
            splitsAtCommas?: boolean;
            defaultCity?: string;
            visibility?: components["schemas"]["Visibility"];
            /** @description Minutes east of UTC when the write was made. */
            utcOffsetMinutes?: number;
        };
        ImportQuestion: {
            /** @enum {string} */
            option: "ratingScale" | "dateOrder" | "splitsAtCommas" | "defaultCity";
            /** @description Empty when the answer is free text. */
            choices: (string | number | boolean)[];
            rowNumber: number;
            example: string;
        };
        /** @description `logs`, `concerts`, `lists`, `bookmarks` and `comments` count added rows. */
        ImportCounts: {
            logs: number;
            concerts: number;
            lists: number;
            bookmarks: number;
            comments: number;
            /** @description The added logs, bookmarks and concerts whose item or venue exists. */
            matched: number;
            newItems: number;
            newVenues: number;
            /** @description The rows that the account already has. */
            existing: number;
            skipped: number;
        };
        ImportSampleRow: {
            /** @description The row as a spreadsheet numbers it. Null in a JSON file. */
            rowNumber: number | null;
            /** @enum {string} */
            type: "log" | "concert" | "list" | "bookmark";
            title: string;
            /** @description The artist of an item, or the venue and city of a concert. */
            subtitle: string | null;
            /** Format: date */
            date: string | null;
            rating: number | null;
            text: string | null;
            performers: string[];
        };
        ImportCatalogAddition: {
            /** @enum {string} */
            kind: "album" | "song" | "artist" | "venue";
            title: string;
            /** @description The artist of an item, or the city of a venue. */
            subtitle: string | null;
        };
        ImportNotice: {
            /** @description The row as a spreadsheet numbers it. Null in a JSON file. */
            rowNumber: number | null;
            /** @enum {string} */
            reason: "cancelled_show" | "comment_on_other_post" | "duplicate_list_entry" | "extra_cells" | "invalid_kind" | "invalid_show_date" | "list_full" | "missed_show" | "missing_date" | "missing_performer" | "missing_title" | "missing_venue" | "rescheduled_show" | "unknown_concert" | "upcoming_show" | "cities_shortened" | "column_ignored" | "conflicting_value" | "end_date_ignored" | "existing_row_differs" | "festival_inferred" | "future_date" | "incomplete_row" | "invalid_date" | "invalid_rating" | "invalid_visibility" | "invalid_year" | "merged_row" | "performers_in_notes" | "ratings_rounded" | "repeated_row" | "rows_in_cell" | "text_shortened" | "unknown_status";
            value: string;
            isSkipped: boolean;
        };
        ImportResult: {
            /** Format: uuid */
            id: string;
            fileName: string;
            format: components["schemas"]["ImportFormat"];
            counts: components["schemas"]["ImportCounts"];
            /** Format: date-time */
            createdAt: string;
            notices: components["schemas"]["ImportNotice"][];
        };
        ImportPage: {
            items: components["schemas"]["Import"][];
            nextCursor: string | null;
        };
        Import: {
            /** Format: uuid */
            id: string;
            fileName: string;
            format: components["schemas"]["ImportFormat"];
            counts: components["schemas"]["ImportCounts"];
            /** Format: date-time */
            createdAt: string;
        };
        ImportUndo: {
            removedCount: number;
            /** @description The rows that were edited, commented on or added to a list after the import. */
            keptCount: number;
        };
        Engagement: {
            likeCount: number;
            commentCount: number;
            isLiked: boolean;
        };
        ListPage: {
            items: components["schemas"]["ListSummary"][];
            nextCursor: string | null;
        };
        List: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            title: string;
            kind: components["schemas"]["ListKind"];
            visibility: components["schemas"]["Visibility"];
            shareSlug: string;
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description The latest write to the details, the order or an entry.
             */
            updatedAt: string;
            entries: components["schemas"]["ListEntry"][];
        };
        ListCreate: {
            /**
             * Format: uuid
             * @description A client-generated id, which makes the request idempotent.
             */
            id?: string;
            /**
             * Format: date-time
             * @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time.
             */
            updatedAt?: string;
            title: string;
            kind: components["schemas"]["ListKind"];
            visibility?: components["schemas"]["Visibility"];
            /** @description In order of position. An entry that repeats a `refId` is ignored. */
            entries?: {
                /**
                 * Format: uuid
                 * @description A client-generated id, which makes the request idempotent.
                 */
                id?: string;
                /** Format: uuid */
                refId: string;
                note?: string | null;
            }[];
        };
        ListDetail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            title: string;
            kind: components["schemas"]["ListKind"];
            visibility: components["schemas"]["Visibility"];
            shareSlug: string;
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description The latest write to the details, the order or an entry.
             */
            updatedAt: string;
            entries: components["schemas"]["ListEntry"][];
            user: components["schemas"]["UserSummary"];
            likeCount: number;
            commentCount: number;
            isLiked: boolean;
            /** @description The owner's latest visible rating of each album, song or artist, by `refId`. */
            ownerRatings: {
                [key: string]: number;
            };
        };
        /** @description Omitted fields keep their value. */
        ListUpdate: {
            /**
             * Format: date-time
             * @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time.
             */
            updatedAt?: string;
            title?: string;
            visibility?: components["schemas"]["Visibility"];
        };
        /** @description The id of a deleted entry is refused. To restore one, send a new `id` with its `note` and `position`. */
        ListEntryCreate: {
            /**
             * Format: uuid
             * @description A client-generated id, which makes the request idempotent.
             */
            id?: string;
            /**
             * Format: date-time
             * @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time.
             */
            updatedAt?: string;
            /** Format: uuid */
            refId: string;
            note?: string | null;
            /** @description Defaults to, and is clamped to, the end of the list. */
            position?: number;
        };
        ListEntryUpdate: {
            /**
             * Format: date-time
             * @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time.
             */
            updatedAt?: string;
            note: string | null;
        };
        ShareRecipientPage: {
            items: components["schemas"]["ShareRecipient"][];
            nextCursor: string | null;
        };
        ShareRecipient: {
            /** Format: uuid */
            id: string;
            handle: string;
            displayName: string;
            avatarUrl: string | null;
            /** @description The list has been sent to this user. */
            isShared: boolean;
        };
        SharedListPage: {
            items: components["schemas"]["SharedList"][];
            nextCursor: string | null;
        };
        SharedList: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            title: string;
            kind: components["schemas"]["ListKind"];
            visibility: components["schemas"]["Visibility"];
            shareSlug: string;
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description The latest write to the details, the order or an entry.
             */
            updatedAt: string;
            entryCount: number;
            coverEntries: components["schemas"]["ListEntry"][];
            user: components["schemas"]["UserSummary"];
            /** Format: date-time */
            sharedAt: string;
        };
        /** @description Ids that identify no entry are ignored. Omitted entries follow in their current order. */
        ListOrder: {
            /**
             * Format: date-time
             * @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time.
             */
            updatedAt?: string;
            entryIds: string[];
        };
        LogPage: {
            items: components["schemas"]["Log"][];
            nextCursor: string | null;
        };
        LogCreate: {
            /**
             * Format: uuid
             * @description A client-generated id, which makes the request idempotent.
             */
            id?: string;
            /**
             * Format: date-time
             * @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time.
             */
            updatedAt?: string;
            /** Format: uuid */
            itemId: string;
            /** Format: date */
            listenedOn: string;
            rating?: number | null;
            review?: string | null;
            onRepeat?: boolean;
            visibility?: components["schemas"]["Visibility"];
            /**
             * @description Minutes east of UTC when the write was made.
             * @default 0
             */
            utcOffsetMinutes: number;
        };
        LogDetail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            /** Format: uuid */
            itemId: string;
            item: components["schemas"]["CatalogItem"];
            /** Format: date */
            listenedOn: string | null;
            rating: number | null;
            review: string | null;
            onRepeat: boolean;
            visibility: components["schemas"]["Visibility"];
            isImported: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            user: components["schemas"]["UserSummary"];
            likeCount: number;
            commentCount: number;
            isLiked: boolean;
        };
        /** @description Omitted fields keep their value. `itemId` is used only to recreate a deleted log. */
        LogUpdate: {
            /**
             * Format: date-time
             * @description When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time.
             */
            updatedAt?: string;
            /** Format: uuid */
            itemId?: string;
            /** Format: date */
            listenedOn?: string | null;
            rating?: number | null;
            review?: string | null;
            onRepeat?: boolean;
            visibility?: components["schemas"]["Visibility"];
            /**
             * @description Minutes east of UTC when the write was made.
             * @default 0
             */
            utcOffsetMinutes: number;
        };
        NotificationPage: {
            items: components["schemas"]["Notification"][];
            nextCursor: string | null;
            /** @description Counts every unread notification. */
            unreadCount: number;
        };
        /** @description A tap opens the subject. A `message` was sent without data; its actor and subject are the recipient. */
        Notification: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            type: "follow" | "list_share" | "like" | "comment" | "message";
            /** @description Such as "Maya liked your log". */
            title: string;
            body: string;
            actor: components["schemas"]["RelatedUser"];
            /** @enum {string} */
            subjectType: "log" | "concert" | "list" | "user";
            /** Format: uuid */
            subjectId: string;
            isRead: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        NewNotifications: {
            /** @description At most 20, newest first. */
            items: components["schemas"]["Notification"][];
            /** @description The `cursor` of the next poll. Null when `items` is empty: keep the previous cursor. */
            nextCursor: string | null;
            /** @description Counts every unread notification. */
            unreadCount: number;
        };
        NotificationsRead: {
            /**
             * Format: uuid
             * @description Marks this notification and the older ones. Defaults to all.
             */
            newestId?: string;
        };
        DeviceRegistration: {
            /** @description A random id of the installation. */
            token: string;
            /** @enum {string} */
            platform: "ios" | "android";
        };
        ReportCreate: {
            targetType: components["schemas"]["ReportTargetType"];
            /** Format: uuid */
            targetId: string;
            reason: components["schemas"]["ReportReason"];
            details?: string | null;
        };
        /**
         * @description An `item` must have the source `manual`.
         * @enum {string}
         */
        ReportTargetType: "log" | "concert" | "list" | "comment" | "user" | "venue" | "item";
        /** @enum {string} */
        ReportReason: "spam" | "harassment" | "hate" | "sexual" | "violence" | "impersonation" | "incorrect" | "other";
        SyncPage: {
            items: components["schemas"]["Change"][];
            nextCursor: string;
            hasMore: boolean;
            /** Format: date-time */
            serverTime: string;
        };
        /** @description `row` is null for a deleted row. */
        Change: {
            /** @enum {string} */
            entity: "logs";
            /** Format: uuid */
            id: string;
            row: components["schemas"]["Log"] | null;
        } | {
            /** @enum {string} */
            entity: "concerts";
            /** Format: uuid */
            id: string;
            row: components["schemas"]["Concert"] | null;
        } | {
            /** @enum {string} */
            entity: "lists";
            /** Format: uuid */
            id: string;
            row: components["schemas"]["List"] | null;
        } | {
            /** @enum {string} */
            entity: "bookmarks";
            /** Format: uuid */
            id: string;
            row: components["schemas"]["Bookmark"] | null;
        } | {
            /** @enum {string} */
            entity: "items";
            /** Format: uuid */
            id: string;
            row: components["schemas"]["CatalogItem"] | null;
        } | {
            /** @enum {string} */
            entity: "venues";
            /** Format: uuid */
            id: string;
            row: components["schemas"]["Venue"] | null;
        };
        SuggestedUserPage: {
            items: components["schemas"]["SuggestedUser"][];
            nextCursor: string | null;
        };
        /** @description `mutualCount` of the viewer's followees follow this user, and `followedBy` is one of them. */
        SuggestedUser: {
            /** Format: uuid */
            id: string;
            handle: string;
            displayName: string;
            avatarUrl: string | null;
            /** @description The viewer follows this user. */
            isFollowing: boolean;
            /** @description This user follows the viewer. */
            followsViewer: boolean;
            mutualCount: number;
            followedBy: components["schemas"]["UserSummary"];
        };
        /** @description Every count and array has only what the viewer may see. */
        Profile: {
            /** Format: uuid */
            id: string;
            handle: string;
            displayName: string;
            avatarUrl: string | null;
            /** @description The viewer follows this user. */
            isFollowing: boolean;
            /** @description This user follows the viewer. */
            followsViewer: boolean;
            logCount: number;
            concertCount: number;
            listCount: number;
            followerCount: number;
            followingCount: number;
            onRepeat: components["schemas"]["CatalogItem"][];
            recentLogs: components["schemas"]["Log"][];
            recentConcerts: components["schemas"]["Concert"][];
            lists: components["schemas"]["ListSummary"][];
        };
        VenuePage: {
            items: components["schemas"]["Venue"][];
            nextCursor: string | null;
        };
        VenueCreate: {
            /**
             * Format: uuid
             * @description A client-generated id, which makes the request idempotent.
             */
            id?: string;
            name: string;
            city: string;
        };
        VenueDetail: {
            /** Format: uuid */
            id: string;
            name: string;
            city: string;
            /** Format: date-time */
            createdAt: string;
            /** @description The unrounded mean of each followee's latest visible rating. */
            friendsAverageRating: number | null;
            friendsRatingCount: number;
            /** @description The unrounded mean of the viewer's ratings of the venue. */
            averageRating: number | null;
            /** @description The viewer's concerts at the venue, latest date first. */
            concerts: components["schemas"]["Concert"][];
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
