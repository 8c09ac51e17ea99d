const messageWith = (
  link,
) => `Someone asked to reset your Sermon Library password.

Choose a new one here. The link works once, for an hour:

${link}

If this was not you, ignore this message and your password stays as it is.
`;

/** Sends a reset link by SMTP, or prints it for the operator to pass on. */
export async function createResetSender({smtpUrl, mailFrom}, print) {
  if (!smtpUrl) {
    return async ({email, link}) =>
      print(`Password reset link for ${JSON.stringify(email)}: ${link}`);
  }
  const {default: nodemailer} = await import('nodemailer');
  const transport = nodemailer.createTransport(smtpUrl);
  return ({email, link}) =>
    transport.sendMail({
      from: mailFrom ?? `Sermon Library <no-reply@${new URL(link).hostname}>`,
      // As an object, so that a comma in it cannot name a second recipient.
      to: {address: email},
      subject: 'Reset your Sermon Library password',
      text: messageWith(link),
    });
}
