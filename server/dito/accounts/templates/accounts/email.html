<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 32px 16px; background: #f2f3ef; font-family: system-ui, sans-serif">
    <div style="max-width: 420px; margin: 0 auto; padding: 32px; border-radius: 20px; background: #fff">
      <img src="cid:mark" width="48" height="48" alt="Dito" />
      <h1 style="margin: 20px 0 12px; font-size: 22px; color: #121410">{{ subject }}</h1>
      {% if code %}
      <p style="margin: 0 0 16px; font-size: 40px; font-weight: 700; letter-spacing: 6px; color: #121410">{{ code }}</p>
      {% endif %}
      <p style="margin: 0; font-size: 15px; line-height: 22px; color: #484c44">{{ text }}</p>
    </div>
  </body>
</html>
