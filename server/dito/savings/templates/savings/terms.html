<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Dito savings terms</title>
    <style>
      :root { --canvas: #f2f3ef; --text: #121410; --secondary: #484c44; }
      @media (prefers-color-scheme: dark) {
        :root { --canvas: #0a0c09; --text: #f2f4ed; --secondary: #abafa6; }
      }
      body { max-width: 36rem; margin: 0 auto; padding: 2rem 1.25rem; background: var(--canvas); color: var(--text); font: 1.0625rem/1.45 system-ui, sans-serif; }
      h1 { margin: 0; font-size: 2.125rem; line-height: 1.2; }
      h2 { margin: 1.75rem 0 0.25rem; font-size: 1.0625rem; }
      p { margin: 0.25rem 0; color: var(--secondary); }
      .rate { margin-top: 1.25rem; padding: 1.25rem; border-radius: 1.25rem; background: #c3f23c; color: #121410; }
      .rate strong { display: block; font-size: 2.125rem; line-height: 1.2; }
    </style>
  </head>
  <body>
    <main>
      <h1>Savings terms</h1>
      <p>Dito · Version {{ version }}</p>
      <p class="rate"><strong>{{ rate }}</strong> a year, variable. This is today’s rate.</p>

      <h2>Who can save</h2>
      <p>You need a verified Dito account, in a country where we offer savings. If you stop being eligible, you can’t deposit any more. Your savings keep earning interest and you can still withdraw them.</p>

      <h2>Deposits and withdrawals</h2>
      <p>Savings are held in US dollars. Money moves between your USD balance and your savings at once, with no fee, no minimum and no notice period. One deposit or withdrawal can be up to {{ transaction_limit }}.</p>

      <h2>How interest is worked out</h2>
      <p>Each day earns your closing balance times that day’s yearly rate, divided by 365. A day ends at midnight UTC. For example, $1,000.00 at 5.00% earns about $0.14 a day.</p>

      <h2>When interest is paid</h2>
      <p>We add each month’s interest to your savings on the first day of the next month, and it earns interest from then on. We pay whole cents and carry any fraction of a cent over to the next month.</p>

      <h2>Rate changes</h2>
      <p>The rate is variable, so it can go up or down. A new rate starts on the day after we announce it at the earliest, and never changes interest you have already earned. We show it in the app and send you a notification.</p>

      <h2>Closing your account</h2>
      <p>Withdraw your savings first. If you have earned a cent or more that we haven’t paid yet, your account stays open until we have paid it and you have withdrawn it. A fraction of a cent is not paid.</p>

      <h2>Changes to these terms</h2>
      <p>If these terms change, we ask you to accept the new version before your next deposit.</p>
    </main>
  </body>
</html>
