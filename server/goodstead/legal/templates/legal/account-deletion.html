{% extends "legal/base.html" %}
{% block title %}Deleting your account{% endblock %}
{% block content %}
<p><strong>Cancel any subscription first,</strong> in the App Store or Google Play. Deleting your account does not stop payments.</p>

<h2>In the app</h2>
<ol>
  <li>On Home, tap your initials to open <strong>Profile and settings</strong>.</li>
  <li>Tap <strong>Delete account</strong>, at the bottom.</li>
  <li>Tap <strong>Delete my account</strong>, then confirm.</li>
</ol>

<h2>Without the app</h2>
<p>Write to {{ operator_name }} at {{ contact_link }}, from the email address that you sign in with, and ask us to delete your Goodstead account.</p>

<h2>What happens next</h2>
<ul>
  <li><strong>Straight away,</strong> you are signed out everywhere, and your posts and comments show as “Former member”.</li>
  <li><strong>For {{ grace_days }} days,</strong> you can change your mind by signing in again.</li>
  <li><strong>After {{ grace_days }} days,</strong> we erase your name, email address, health answers, progress, messages, photos and subscription record for good.</li>
</ul>
<p>The words of your posts and comments, and the reports that you made, stay with no link to you. To remove a post or comment as well, delete it in the app first.</p>
{% endblock %}
