<!doctype html>
{# Email clients drop style sheets, so every style is inline. #}
<html lang="ar">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ wording.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f7f6fc; color: #16142b; font: 16px/24px 'IBM Plex Sans Arabic', Tahoma, sans-serif">
    <div style="max-width: 440px; margin: auto; overflow: hidden; border: 1px solid #e9e7f4; border-radius: 18px; background: #ffffff; text-align: center">
      <div style="padding: 20px; background: #5b4ae8; color: #ffffff; font-size: 20px; font-weight: bold">Tarish · طارش</div>
      <div style="padding: 24px">
        <div dir="rtl">
          <h1 style="margin: 0; font-size: 20px; line-height: 30px">{{ wording.arabic_title }}</h1>
          <p style="margin: 4px 0 0; color: #625f7a">{{ wording.arabic_body }}</p>
        </div>
        <p style="margin: 24px 0; padding: 20px 0; border-radius: 15px; background: #efecff; color: #4f3ed6; font-size: 30px; font-weight: bold; letter-spacing: 4px">{{ code }}</p>
        <div lang="en">
          <h1 style="margin: 0; font-size: 20px; line-height: 30px">{{ wording.english_title }}</h1>
          <p style="margin: 4px 0 0; color: #625f7a">{{ wording.english_body }}</p>
        </div>
      </div>
    </div>
  </body>
</html>
