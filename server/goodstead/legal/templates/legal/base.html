{% set contact_link %}<a href="mailto:{{ operator_email }}">{{ operator_email }}</a>{% endset -%}
<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} – Goodstead</title>
    <style>
      :root { --text: #14213d; --link: #094da8; --page: #f0f6fb; --card: #fff; }
      @media (prefers-color-scheme: dark) {
        :root { --text: #f4f7fc; --link: #9bcdff; --page: #0b1423; --card: #172338; }
      }
      body {
        max-width: 44rem; margin: 0 auto; padding: 1rem; overflow-wrap: break-word;
        font: 1.25rem/1.55 system-ui, sans-serif; color: var(--text); background: var(--page);
      }
      header { padding: 0.5rem 0.25rem 1rem; font-size: 1.5rem; font-weight: 700; color: var(--link); }
      main { padding: 0.25rem 1.25rem 0.5rem; border-radius: 20px; background: var(--card); }
      h1 { font-size: 2rem; line-height: 1.2; }
      h2 { margin: 2rem 0 0; font-size: 1.5rem; line-height: 1.25; }
      ul, ol { padding-left: 1.5rem; }
      li { margin: 0.5rem 0; }
      a { color: var(--link); }
      nav { display: flex; flex-wrap: wrap; gap: 0 1.5rem; padding: 1rem 0.25rem; }
      nav a { padding: 0.6rem 0; }
    </style>
  </head>
  <body>
    <header>Goodstead</header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content scoped %}{% endblock %}
    </main>
    <nav aria-label="Legal pages">
      <a href="terms">Terms of use</a>
      <a href="privacy">Privacy notice</a>
      <a href="account-deletion">Deleting your account</a>
      <a href="contact">Contact us</a>
    </nav>
  </body>
</html>
