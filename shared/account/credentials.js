import { z } from "zod/v3";

export const SHORTEST_PASSWORD = 8;
// The most that Firebase Authentication takes.
const LONGEST_PASSWORD = 4096;

const email = z.string().trim().toLowerCase().email("Enter an e-mail address, like name@example.com.");
const password = z.string().min(1, "Enter your password.");

export const signInSchema = z.object({ email, password });

export const signUpSchema = z.object({
    email,
    password: z
        .string()
        .min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters.`)
        .max(LONGEST_PASSWORD, "This password is too long."),
});

export const resetSchema = z.object({ email });

export const passwordSchema = z.object({ password });
