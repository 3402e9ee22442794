import Handlebars from 'handlebars';

type LayoutContent = {
  title: string;
  message: string;
  button: { label: string; url: string };
  code?: string;
  footnote: string;
};

/**
 * Renders the e-mail and the landing page, escaping every value. Mail clients need tables and
 * inline styles, and block remote images.
 */
export const renderLayout = Handlebars.compile<LayoutContent>(`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="only light">
  <meta name="format-detection" content="telephone=no">
  <link rel="icon" href="data:,">
  <title>{{title}}</title>
</head>
<body style="margin:0;padding:40px 16px;background:#FBF9F4">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;table-layout:fixed;color:#1C1A17;font:16px/24px 'Plus Jakarta Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;text-align:center;overflow-wrap:break-word">
    <tr>
      <td style="padding-bottom:32px;font-size:22px;font-weight:800;letter-spacing:-0.5px">
        <span style="padding:8px 18px 10px 14px;border-radius:24px 10px 10px 24px;background:#F7C948">&bull;&nbsp;swingtag</span>
      </td>
    </tr>
    <tr>
      <td style="padding:32px 24px;border:1px solid #E6E0D2;border-radius:24px;background:#FFFFFF">
        <h1 style="margin:0 0 12px;font-size:28px;line-height:34px;font-weight:800;letter-spacing:-0.8px">{{title}}</h1>
        <p style="margin:0 0 24px;color:#6B6150">{{message}}</p>
        <a href="{{button.url}}" style="display:block;padding:14px 24px;border-radius:26px;background:#F7C948;color:#1C1A17;font-weight:700;text-decoration:none">{{button.label}}</a>
        {{#if code}}
        <p style="margin:28px 0 12px;color:#6B6150">Or type this code in the app</p>
        <p style="margin:0;padding:16px 0 16px 8px;border-radius:16px;background:#F2EEE4;font-size:32px;line-height:40px;font-weight:800;letter-spacing:8px">{{code}}</p>
        {{/if}}
      </td>
    </tr>
    <tr>
      <td style="padding:24px;color:#6B6150;font-size:13px;line-height:19px">{{footnote}}</td>
    </tr>
  </table>
</body>
</html>`);
