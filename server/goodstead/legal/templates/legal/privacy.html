{% extends "legal/base.html" %}
{% block title %}Privacy notice{% endblock %}
{% block content %}
<p>{{ operator_name }} (“we”) is responsible for your data in Goodstead. The app has no advertising and no analytics.</p>

<h2>What we keep, and why</h2>
<ul>
  <li><strong>Your account:</strong> your name, email address, a scrambled form of your password, and when each of your devices was last used, so that you can sign in.</li>
  <li><strong>Your answers:</strong> year of birth, level, conditions, goals, availability, time zone and text size, to plan sessions that suit you.</li>
  <li><strong>Your exercise:</strong> sessions, effort and pain ratings, reports of feeling unwell, fitness checks and coaches’ follow-up notes, to show your progress and keep you safe.</li>
  <li><strong>What you share:</strong> messages with coaches, posts, photos, comments, likes, reports and the members you block. We remove the location and other hidden details from photos.</li>
  <li><strong>Your subscription:</strong> the plan, its end date and the store’s purchase reference. We never see your card details.</li>
</ul>
<p>We keep health information only with your consent, which we ask for before your answers leave your phone. We keep the rest to provide the service that you asked for.</p>

<h2>Who can see it</h2>
<ul>
  <li><strong>Our coaches</strong> see your answers, exercise and messages. They are alerted when you rate pain at 7 or more, or say that you feel unwell.</li>
  <li><strong>Other members</strong> see your name, posts, photos and comments, and never your answers or email address.</li>
  <li><strong>Our content editors</strong> cannot see your health information or messages.</li>
</ul>

<h2>Other companies</h2>
<ul>
  <li><strong>Apple or Google</strong> takes payments and confirms your subscription to us.</li>
  <li><strong>Bugsnag</strong> receives a report if the app crashes or cannot send something. It holds technical details of the phone, your account number and your role, and no health answers or messages.</li>
  <li><strong>Our email provider</strong> delivers password codes, notices of unread replies and reminders that you can turn off. These contain no health answers or message text.</li>
</ul>

<h2>On your phone</h2>
<p>The app keeps your programme, downloads and anything not yet sent, so that it works offline. Signing out removes them.</p>

<h2>How long we keep it</h2>
<p>We keep your data until you <a href="account-deletion">delete your account</a>, and erase it {{ grace_days }} days later. A device that has not been used for {{ device_days }} days is signed out. We count sign-in attempts by email address and internet address for 15 minutes, to stop people guessing passwords.</p>

<h2>Your choices</h2>
<p>In <strong>Profile and settings</strong> you can change your answers, export your data and delete your account. Deleting your account withdraws your consent. For anything else, write to {{ contact_link }}. You can also complain to your country’s data protection authority.</p>
{% endblock %}
