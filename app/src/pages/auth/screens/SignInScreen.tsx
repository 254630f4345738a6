import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { signInClosed } from "@/lib/auth/gate";
import { useAccount, useExpiry } from "@/lib/auth/session";
import { SignInForm } from "@/pages/auth/form/SignInForm";
import { UsernameForm } from "@/pages/auth/form/UsernameForm";
import { hasUnsavedChanges, LeaveGuard } from "@/shared/navigation/LeaveGuard";

/** Lies over the screen that needed it, and gives way to it again once the person is a member. */
export const SignInScreen = (): ReactNode => {
  const account = useAccount();
  const isExpired = useExpiry((expiry) => expiry.isExpired);
  // Someone who only sent an enquiry needs no username to get their session back.
  const [isRenewal] = useState(isExpired);
  // Giving up an expired session takes the form behind it along.
  const [coversChanges] = useState(hasUnsavedChanges);
  const isSignedIn = account !== null && !isExpired;
  const isDone = useIsFocused() && isSignedIn && (account.username !== null || isRenewal);

  useEffect(() => signInClosed, []);

  return (
    <>
      {isSignedIn && account.username === null && !isRenewal ? (
        <UsernameForm />
      ) : (
        <SignInForm isExpired={isExpired} />
      )}
      <LeaveGuard hasChanges={coversChanges} isSaved={isDone} />
    </>
  );
};
