{% extends "legal/base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p>Goodstead is provided by {{ operator_name }} (“we”). By creating an account you agree to these terms. You must be 18 or over.</p>

<h2>Your health comes first</h2>
<ul>
  <li>Goodstead gives general health guidance. It does not diagnose or treat anything, and it does not replace your doctor.</li>
  <li>We choose sessions from the answers you give, so please keep them up to date. If you have a heart condition, or are unsure about exercising, ask your doctor first.</li>
  <li>Stop if you feel pain or feel unwell.</li>
  <li>Our coaches are not an emergency service. For chest pain, severe breathlessness or faintness, call your local emergency number.</li>
</ul>

<h2>Your account</h2>
<p>Your account is for you alone, so keep your password to yourself. You can <a href="account-deletion">delete your account</a> at any time.</p>

<h2>Subscriptions</h2>
<ul>
  <li>Some content needs a Premium subscription. Messaging our coaches is free.</li>
  <li>You buy it from the App Store or Google Play, which shows the price and period before you pay.</li>
  <li>It renews automatically until you cancel it in that store. Deleting the app or your account does not cancel it.</li>
  <li>The store handles refunds. One purchase belongs to one Goodstead account.</li>
</ul>

<h2>The community</h2>
<ul>
  <li>Be kind. We do not tolerate abuse, offensive content, unsafe advice, advertising or sharing other people’s personal details.</li>
  <li>You can report a post or comment, and block a member. Three reports hide an item until a coach has reviewed it.</li>
  <li>Coaches can remove posts and comments, and stop a member from posting.</li>
  <li>What you post stays yours. You allow us to show it to other members.</li>
</ul>

<h2>Our content</h2>
<p>Videos, audio, articles and tools are for your personal use. You may print the tools. We add and retire content from time to time.</p>

<h2>Your rights</h2>
<p>Nothing here limits your legal rights as a consumer. If you have a question or a complaint, write to {{ contact_link }}.</p>
{% endblock %}
